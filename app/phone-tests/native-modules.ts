// Everything that needs a phone's native side and that jest-expo does not already replace.

jest.mock('../src/platform/ports', () => ({ ports: require('./phone').ports }));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true, create: jest.fn(), get: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: () => undefined })) }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The text decoder takes a global Buffer as the sign of Node, and would then trust the phone's own to know UTF-16.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const decoder = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = nodeBuffer;
  return decoder;
});

// Nothing is laid out here, and a virtual list shows no rows until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(56),
  };
});
