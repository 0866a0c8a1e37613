import { z } from 'zod';
import { idSchema } from '../fields/fieldSchemas';

export const notificationChoicesSchema = z.object({
  pushEnabled: z.boolean(),
  wholeWard: z.boolean(),
  RS: z.boolean(),
  EQ: z.boolean(),
  YM: z.boolean(),
  YW: z.boolean(),
  meetingReminder: z.boolean(),
});
export type NotificationChoices = z.output<typeof notificationChoicesSchema>;

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const deviceRegistrationSchema = notificationChoicesSchema.extend({
  platform: z.enum(PUSH_PLATFORMS),
  pushToken: z
    .string()
    .regex(/^[!-~]{1,1024}$/, 'Use 1 to 1,024 printable ASCII characters.')
    .nullable()
    .default(null),
});
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

export const deviceSettingSchema = notificationChoicesSchema.extend({ deviceId: idSchema, wardId: idSchema });
export type DeviceSetting = z.output<typeof deviceSettingSchema>;
