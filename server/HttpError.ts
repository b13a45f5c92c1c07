/** An error whose `message` the client receives. Only `statusCode` and `code` are logged. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}

export function throwDatabaseUnavailable(error: NodeJS.ErrnoException): never {
  throw new HttpError(503, 'The catalog database is unavailable', error.code);
}
