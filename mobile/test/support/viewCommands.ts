import { jest } from '@jest/globals';

/** Records each command that JavaScript sends to a native view. */
export const dispatchViewCommand = jest.fn<(view: unknown, commandName: string, args: unknown[]) => void>();
