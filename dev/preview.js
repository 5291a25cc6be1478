import {bind} from '../server/src/bind.js';
import {startPreview} from './preview/start.js';
import {runDevServer} from './server/run.js';

await runDevServer(async server => {
  let preview;
  await bind(server.settings, ['HOST', 'PREVIEW_PORT'], async ({port}) => {
    preview = await startPreview({server, port});
  });
  return {links: {Preview: preview.url}, close: preview.close};
});
