export * from './domainName.js';
export * from './errors.js';
export * from './feedback.js';
export * from './limits.js';
export * from './links.js';
export * from './localPart.js';
