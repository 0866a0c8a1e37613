import { jest } from '@jest/globals';
import { addDeviceListener, device } from '../support/device';

export const openURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => undefined);
export const getLinkingURL = () => device.launchUrl;
export const addEventListener = addDeviceListener;
