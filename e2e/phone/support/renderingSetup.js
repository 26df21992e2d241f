// Imported by app.js and not by Jest's setup, so that unit tests do not load these libraries.
import { configure } from '@testing-library/react-native';
import { ReanimatedLogLevel, configureReanimatedLogger, setUpTests } from 'react-native-reanimated';

// The test renderer has no native handles, and the bottom sheet warns when it gets none.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

setUpTests();
// The bottom sheet library passes dependency arrays, about which Reanimated warns on each render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 45_000 });

// Replies from the real server update the screen at times that no act() call can wrap.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
