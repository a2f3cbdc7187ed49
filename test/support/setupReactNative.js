import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The first render of a screen transforms its modules, which is slow with a cold cache.
configure({ asyncUtilTimeout: 15_000 });
