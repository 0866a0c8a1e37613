import { z } from 'zod';
import { inviteSchema, roleFields } from '../access/accessSchemas';
import { emailSchema, idSchema, lineSchema, timestampSchema } from '../fields/fieldSchemas';
import { notificationChoicesSchema } from '../notifications/deviceSchemas';
import { wardCodeSchema, wardSchema } from '../wards/wardSchemas';

export const signInRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = signInRequestSchema.extend({
  code: z
    .string('Enter the six digits from the email.')
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/),
});
export type VerifyRequest = z.output<typeof verifyRequestSchema>;

export const profileSchema = z.object({ displayName: lineSchema.min(1, 'Enter your name.') });

const userSchema = z.object({
  id: idSchema,
  email: emailSchema,
  displayName: z.string().describe('Empty until the user sets it'),
  createdAt: timestampSchema,
});

export const followRequestSchema = z
  .object({ code: wardCodeSchema.optional(), wardId: idSchema.optional() })
  .refine(({ code, wardId }) => Boolean(code ?? wardId), 'Give a ward code or a wardId.');
export type FollowRequest = z.output<typeof followRequestSchema>;

export const lastViewedRequestSchema = z.object({
  lastViewedProgramId: idSchema,
  viewedAgoMs: z.number().min(0).default(0),
});
export type LastViewedRequest = z.output<typeof lastViewedRequestSchema>;

export const followSchema = z.object({
  wardId: idSchema,
  ward: wardSchema,
  ...roleFields,
  lastViewedProgramId: idSchema.nullable(),
  lastViewedAt: timestampSchema.nullable(),
  notificationChoices: notificationChoicesSchema.nullable().describe('The latest choices made on any device'),
});
export type Follow = z.output<typeof followSchema>;

export const accountSchema = userSchema.extend({
  follows: z.array(followSchema),
  invites: z.array(inviteSchema.extend({ wardName: z.string() })),
});
export type Account = z.output<typeof accountSchema>;

export const sessionGrantSchema = z.object({ token: z.string(), user: accountSchema });
export type SessionGrant = z.output<typeof sessionGrantSchema>;
