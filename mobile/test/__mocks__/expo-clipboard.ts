import { jest } from '@jest/globals';

export const setStringAsync = jest.fn(async () => undefined);
