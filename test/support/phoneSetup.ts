import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// The router's test library swaps in Reanimated's mock, which bottom sheets cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// FlashList draws nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// Its Android module throws at import without the native side.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

setUpTests();
// Fake time, so a longer wait costs nothing.
configure({ asyncUtilTimeout: 5000 });

// The test renderer has no native views, which a sheet's scroller warns of each time it opens.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((message, ...rest) => {
  if (!String(message).includes('scrollable node handle')) warn(message, ...rest);
});
