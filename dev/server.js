import {runDevServer} from './server/run.js';

await runDevServer();
