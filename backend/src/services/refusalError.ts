/** An expected failure. Its `message` is shown to the user as is. */
export class RefusalError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
