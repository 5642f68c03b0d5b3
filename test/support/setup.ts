import {Dimensions} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));
// Jest has no layout engine, so the list is given the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 62}),
}));

// Icons are decorative, and drawing them takes a quarter of the rendering time. The browser tests draw them.
jest.mock(
  '../../src/components/icons/glyphs',
  () => new Proxy({}, {get: () => 'Glyph'}),
);

// The preset's version is a jest.fn, which would record each of the scheduler's millions of calls.
// Only React keeps this clock; tests get the fake one. While it stands still, React's development
// build captures stack traces for the first 10,000 elements only, instead of 10,000 every second.
performance.now = () => 0;

// Jest's limit of 100 frames makes each of those stack traces slow.
Error.stackTraceLimit = 8;

// The preset's window has a fontScale of 2.
Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-11T09:41:00Z')});
});

// react-native-modal causes this warning, with a long stack trace, in every file that opens a sheet.
const printWarning = console.warn;
console.warn = (...parameters) => {
  if (
    !String(parameters[0]).startsWith('InteractionManager has been deprecated')
  ) {
    printWarning(...parameters);
  }
};
