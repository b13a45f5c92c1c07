/** A refused connection to a host with several addresses is an `AggregateError` without a message. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command with the message of `error`, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
