import {startPreview} from '../../dev/preview/start.js';
import {samples} from '../../dev/samples/index.js';
import {startDevServer} from '../../dev/server/start.js';
import {createTestDatabase} from '../../server/__tests__/support/database.js';
import {previewBuild} from './build.js';
import {launchChromium} from './chromium.js';

const SENDER = 'Northline Rail <tickets@northline.example>';

/**
 * A database, a dev server, the built preview and a browser, all of their own
 * and on free ports. `env` overrides the server's settings.
 */
export const startStack = async (env = {}) => {
  const stops = [];
  const close = async () => {
    while (stops.length > 0) {
      await stops.pop()();
    }
  };

  try {
    const outDir = await previewBuild();
    const database = await createTestDatabase();
    stops.push(database.drop);
    const server = await startDevServer({
      DATABASE_URL: database.url,
      PORT: '0',
      SMTP_PORT: '0',
      ...env,
    });
    stops.push(server.close);
    const preview = await startPreview({server, port: 0, outDir});
    stops.push(preview.close);
    const browser = await launchChromium();
    stops.push(() => browser.close());

    const sendMail = message => preview.sendMail({from: SENDER, ...message});
    const sendSample = async (name, to) => {
      const message = {...(await samples[name]()), to};
      await sendMail(message);
      return message;
    };
    return {url: preview.url, server, browser, sendMail, sendSample, close};
  } catch (error) {
    await close();
    throw error;
  }
};
