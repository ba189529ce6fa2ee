/** A problem that the developer can fix from its one-line message, so no stack trace is printed. */
export class SetupError extends Error {}
