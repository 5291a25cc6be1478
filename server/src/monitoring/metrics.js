import {Counter, Gauge, Registry} from 'prom-client';

export const createMetrics = () => {
  const registry = new Registry();
  const describe = (name, help) => ({
    name: `dewpost_${name}`,
    help,
    registers: [registry],
  });
  const counter = (name, help, labelNames) =>
    new Counter({...describe(name, help), labelNames});

  return {
    registry,
    mails: counter('mails_total', 'Replies to DATA', ['reply']),
    recipients: counter('recipients_total', 'Replies to RCPT', ['reply']),
    calls: counter('http_calls_total', 'API answers', [
      'method',
      'route',
      'status',
    ]),
    failures: counter('failures_total', 'Failed background work', ['task']),
    /** Adds a figure that `read` supplies at each scrape. */
    gauge: (name, help, read) =>
      new Gauge({
        ...describe(name, help),
        async collect() {
          this.set(await read());
        },
      }),
  };
};
