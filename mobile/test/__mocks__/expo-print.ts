import { jest } from '@jest/globals';

export const printAsync = jest.fn(async () => undefined);
