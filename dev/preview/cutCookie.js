/** Marks the calls of a browser whose connection the panel has cut. */
export const CUT_COOKIE = 'dewpost_connection=cut';
