import { jest } from '@jest/globals';
import { SAFE_AREA_INSETS, WINDOW_FRAME } from '../support/device';

module.exports = {
  ...jest.requireActual<object>('react-native-safe-area-context'),
  initialWindowMetrics: { frame: WINDOW_FRAME, insets: SAFE_AREA_INSETS },
};
