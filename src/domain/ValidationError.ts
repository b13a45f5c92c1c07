/** Input that a command refuses. `message` is written for the drinker, and screens show it. */
export class ValidationError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ValidationError';
  }
}
