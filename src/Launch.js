import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import App from './App';
import {checkInBackground} from './services/BackgroundCheck';
import {followConnection} from './services/Connection';
import {connectHost} from './services/Host';
import {ensureAddress} from './services/Startup';

/** Starts the app on an entry's services; see docs/services.md. */
export const launch = services => {
  connectHost(services);
  followConnection();
  services.backgroundCheck.define(checkInBackground);
  AppRegistry.registerComponent(name, () => {
    // Overlaps storage and network with the first render. On failure, `LaunchScreen`
    // retries and shows the error.
    ensureAddress().catch(() => {});
    return App;
  });
};
