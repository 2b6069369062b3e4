import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { Animated } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

// Without the native driver, the toast's spring would render on timers, outside act().
beforeEach(() => {
  jest
    .spyOn(Animated, 'spring')
    .mockImplementation((value, { toValue }) => ({ start: () => value.setValue(toValue) }));
});
