import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';
import { runHeadlessSync } from '../services/createServices';
import { registerBackgroundFetch } from './backgroundFetch';
import { registerNotificationEvents } from './pushService';

export function registerApp(adapters) {
  const Root = () => <App adapters={adapters} />;
  AppRegistry.registerComponent(appName, () => Root);
  registerNotificationEvents();
  registerBackgroundFetch(() => runHeadlessSync(adapters));
}
