import * as kind from './kinds.js';

const required = rule => ({...rule, required: true});
const paired = (rule, needs) => ({...rule, needs});

export const optional = (rule, fallback) => ({
  ...rule,
  schema: {...rule.schema, default: fallback},
});

export const SETTINGS = {
  DATABASE_URL: required(
    kind.url('postgres://user:password@host/dewpost', /^postgres(ql)?:\/\//),
  ),
  DATABASE_CONNECTIONS: optional(kind.count, 10),
  SHARED_DOMAINS: required(kind.sixDomains),
  MX_HOST: required(kind.domain),

  HOST: optional(kind.host, '127.0.0.1'),
  PORT: optional(kind.port, 3000),
  HTTPS_CERT_FILE: paired(kind.file, 'HTTPS_KEY_FILE'),
  HTTPS_KEY_FILE: paired(kind.file, 'HTTPS_CERT_FILE'),
  TRUSTED_PROXIES: kind.networks,
  SMTP_HOST: kind.host,
  SMTP_PORT: optional(kind.port, 2525),
  TLS_CERT_FILE: paired(kind.file, 'TLS_KEY_FILE'),
  TLS_KEY_FILE: paired(kind.file, 'TLS_CERT_FILE'),
  METRICS_HOST: optional(kind.host, '127.0.0.1'),
  METRICS_PORT: kind.port,
  LOG_LEVEL: optional(
    kind.oneOf(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']),
    'info',
  ),

  DNS_SERVERS: kind.dnsServers,
  DNS_SECONDS: optional(kind.seconds, 5),
  RECEIPT_VERIFIER: kind.file,
  PUSH_SENDER: kind.file,
  RELAY_URL: paired(
    kind.url('smtps://user:password@host', /^smtps?:\/\//),
    'OPERATOR_EMAIL',
  ),
  OPERATOR_EMAIL: paired(kind.email, 'RELAY_URL'),
  SERVICE_SECONDS: optional(kind.seconds, 8),

  SMTP_CONNECTIONS: optional(kind.count, 2000),
  SMTP_CLIENT_CONNECTIONS: optional(kind.count, 100),
  SMTP_CLIENT_MIB_PER_HOUR: optional(kind.count, 2048),
  SMTP_IDLE_SECONDS: optional(kind.seconds, 300),
  SMTP_MAIL_SECONDS: optional(kind.seconds, 600),
  // Any less and the largest mail would never fit.
  BUFFER_MIB: optional(kind.atLeast(16), 256),
  RESPONSE_CACHE_MIB: optional(kind.count, 32),
  PARSE_SECONDS: optional(kind.seconds, 20),
  // Any less and the largest mail could not even be shown as its source.
  PARSE_MIB: optional(kind.atLeast(192), 512),
  HTTP_CONNECTIONS: optional(kind.count, 50000),
  HTTP_CLIENT_CONNECTIONS: optional(kind.count, 2500),
  HTTP_REQUEST_SECONDS: optional(kind.seconds, 20),
  CLIENT_CREATES_PER_HOUR: optional(kind.count, 1200),
  CLIENT_FEEDBACK_PER_HOUR: optional(kind.count, 100),
  DEVICE_FEEDBACK_PER_HOUR: optional(kind.count, 10),
  DEVICE_VERIFIES_PER_MINUTE: optional(kind.count, 30),
  DEVICE_RECEIPTS_PER_MINUTE: optional(kind.count, 30),
};
