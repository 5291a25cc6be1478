import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {launch} from '../../src/Launch.js';
import './pageAssets.js';
import {services} from './services/index.js';

launch(services);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
