/** A real phone waits 15 minutes or more. */
export const BACKGROUND_CHECK_SECONDS = 3;
export const PUSH_POLL_MS = 500;
