import { memberRoutes } from './routes';

/** A screen's URL is hourwell://app/<path> on a phone, and /app/<path> in a browser. */
export const linking = {
  prefixes: ['hourwell://'],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: Object.fromEntries(memberRoutes.map(route => [route.name, route.path])),
  },
};
