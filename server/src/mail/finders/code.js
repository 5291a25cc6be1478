const LABELLED = /\b(?:code|pin|otp)\b\D{0,40}\b(\d{4,8})\b/i;

export const findCode = (subject, text) =>
  LABELLED.exec(`${subject}\n${text}`)?.[1] ?? null;
