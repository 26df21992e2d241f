import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';

export function registerApp(adapters) {
  const Root = () => <App adapters={adapters} />;
  AppRegistry.registerComponent(appName, () => Root);
}
