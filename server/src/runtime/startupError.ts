/** A failure that the administrator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}
