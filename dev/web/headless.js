import {launch} from '../../src/Launch.js';
import {runBackgroundChecks} from './services/backgroundCheck.js';
import {services} from './services/index.js';

// As in Android's headless task, the app's code loads and no screen mounts.
launch(services);
runBackgroundChecks();
