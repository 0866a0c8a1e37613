// Expo's native packages are mocked in ../__mocks__. This file mocks the native side of React Native itself.
import { beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Dimensions } from 'react-native';
import { addDeviceListener, resetDevice, WINDOW_FRAME } from './device';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./nativeNetworking'));
// The real TextInput decides when to overwrite the native text, which the preset's mock would hide.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: require('./viewCommands').dispatchViewCommand,
  findNodeHandle: () => 1,
}));

globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

const windowMetrics = { ...WINDOW_FRAME, scale: 3, fontScale: 1 };
Dimensions.set({ window: windowMetrics, screen: windowMetrics });

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => addDeviceListener(`appState:${type}`, listener);

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  await AsyncStorage.clear();
});
