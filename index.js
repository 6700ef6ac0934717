import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {applyTheme} from './services/device/applyTheme';
import {DatePicker} from './services/device/DatePicker';
import {createFileStorage} from './services/device/fileStorage';
import {keepAwake} from './services/device/keepAwake';
import {speech} from './services/device/speech';

const services = {
  storage: createFileStorage(),
  speech,
  keepAwake,
  DatePicker,
  applyTheme,
};

const Playsprig = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Playsprig);
