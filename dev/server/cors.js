import cors from '@fastify/cors';

export const PREVIEW_ORIGIN =
  /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;

/** Lets the browser preview call the API from another port of this machine. */
export const allowPreview = app =>
  app.register(cors, {
    origin: PREVIEW_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    allowedHeaders: ['Authorization', 'Content-Type', 'Idempotency-Key'],
    exposedHeaders: ['Content-Disposition', 'Date', 'Retry-After'],
    maxAge: 86400,
  });
