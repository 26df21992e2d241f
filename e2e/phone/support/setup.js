import { timeoutManager } from '@tanstack/react-query';
import { i18n } from '../../../src/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The query cache's 14-day timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

i18n.options.parseMissingKeyHandler = key => {
  throw new Error(`String "${key}" is missing from src/i18n/en.`);
};
