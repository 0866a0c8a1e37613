import { jest } from '@jest/globals';
import { device } from '../support/device';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = jest.fn(async (key: string) => device.keychain.get(key) ?? null);
export const setItemAsync = jest.fn(
  async (key: string, value: string) => void device.keychain.set(key, value),
);
