import {createRequire} from 'node:module';
import {sanitised} from './build.js';

// `import` would warn that the app's package.json names no module type.
export const {mailDocument} = createRequire(import.meta.url)(
  '../../../../src/services/MailDocument.js',
);

/** The page that the app shows for a mail with this HTML. */
export const documentFor = async body =>
  mailDocument(await sanitised(body), {remoteImages: true});
