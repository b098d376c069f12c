/** A failure that the administrator can correct. It is printed without a stack trace. */
export class AdminError extends Error {}
