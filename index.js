import {launch} from './src/Launch';
import {nativeServices} from './src/native';

// babel.config.js checks this setting and writes it into the bundle.
launch({...nativeServices, serverUrl: process.env.DEWPOST_SERVER_URL});
