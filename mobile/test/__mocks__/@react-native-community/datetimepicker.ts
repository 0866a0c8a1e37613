import { jest } from '@jest/globals';

export const DateTimePickerAndroid = { open: jest.fn() };
export default 'DateTimePicker';
