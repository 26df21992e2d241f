import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { ReanimatedLogLevel, configureReanimatedLogger, setUpTests } from 'react-native-reanimated';
import { i18n } from '../../../src/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The test renderer has no native handles, and the bottom sheet warns when it gets none.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

setUpTests();
// The bottom sheet library passes dependency arrays, about which Reanimated warns on each render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 15_000 });

// The query cache's 14-day timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Replies from the real server update the screen at times that no act() call can wrap.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

i18n.options.parseMissingKeyHandler = key => {
  throw new Error(`String "${key}" is missing from src/i18n/en.`);
};
