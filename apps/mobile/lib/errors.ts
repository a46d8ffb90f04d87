/** An error whose `userMessage` can be shown as it is. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.userMessage : 'That did not work. Please try again.';
}
