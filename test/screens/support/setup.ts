import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The default of 1 s is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => jest.useFakeTimers());
