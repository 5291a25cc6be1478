/** A Buffer crosses between threads as a plain Uint8Array. */
export const toBuffer = ({buffer, byteOffset, byteLength}) =>
  Buffer.from(buffer, byteOffset, byteLength);
