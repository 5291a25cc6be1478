/** A reason not to start that the operator can cure. Its message says how. */
export class StartupError extends Error {}
