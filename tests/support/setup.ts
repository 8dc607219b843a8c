import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('./DismissingModal'),
);

// React records a stack for every element. At Jest's limit of 100 frames, that dominates a render.
Error.stackTraceLimit = 10;

// react-native-modal uses the deprecated InteractionManager, which every suite would report.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...values);
  }
};

jest.useFakeTimers();

notifyManager.setNotifyFunction(notify => act(notify));

afterEach(() => {
  jest.clearAllTimers();
});
