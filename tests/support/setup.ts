import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('./DismissingModal'),
);

jest.useFakeTimers();

notifyManager.setNotifyFunction(notify => act(notify));

afterEach(() => {
  jest.clearAllTimers();
});
