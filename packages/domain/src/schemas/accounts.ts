import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, emailSchema, idListSchema, idSchema, nameSchema, timestampSchema } from './primitives';

export const roleSchema = z.enum(['admin', 'manager', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const languageSchema = z.enum(['en', 'de']);
export type Language = z.infer<typeof languageSchema>;

const newPasswordSchema = z.string().normalize('NFC').min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);
export const currentPasswordSchema = z.string().normalize('NFC').min(1).max(LIMITS.maxPasswordLength);
const typedCodeSchema = createTextSchema(1, 100);

export const userSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
  language: languageSchema,
  lastSeenAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z
  .object({
    role: roleSchema,
    active: z.boolean(),
    displayName: nameSchema,
    language: languageSchema,
    transferCredentials: z.boolean().describe("Makes the caller the creator of the user's share links and API keys."),
  })
  .partial();
export type UpdateUserInput = z.infer<typeof updateUserSchema>;

const deviceFields = {
  deviceName: nameSchema.optional(),
  useCookie: z.boolean().optional().describe('For browsers: sets the refresh token as an HttpOnly cookie.'),
};
export type DeviceInput = z.infer<z.ZodObject<typeof deviceFields>>;

export const signUpSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: nameSchema.optional(),
    companyName: nameSchema.optional(),
    inviteCode: typedCodeSchema.optional(),
    language: languageSchema.optional(),
    ...deviceFields,
  })
  .refine((input) => (input.companyName === undefined) !== (input.inviteCode === undefined), {
    path: ['companyName'],
    message: 'exactly one of companyName and inviteCode is required',
    params: { code: 'required' },
  });
export type SignUpInput = z.infer<typeof signUpSchema>;

export const logInSchema = z.object({ email: emailSchema, password: currentPasswordSchema, ...deviceFields });
export type LogInInput = z.infer<typeof logInSchema>;

export const logInWithCodeSchema = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  newPassword: newPasswordSchema.optional().describe('Replaces the password and signs out all other devices.'),
  ...deviceFields,
});
export type LogInWithCodeInput = z.infer<typeof logInWithCodeSchema>;

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable().describe('Null when it was set as a cookie.'),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const deviceSessionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  deviceName: z.string().nullable(),
  current: z.boolean(),
  createdAt: timestampSchema,
  lastSeenAt: timestampSchema,
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const pushRegistrationSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:.-]{1,4096}$/),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const groupSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  memberIds: z.array(idSchema),
});
export type Group = z.infer<typeof groupSchema>;

export const groupFieldsSchema = z.object({ name: nameSchema, memberIds: idListSchema });
export type GroupFields = z.infer<typeof groupFieldsSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  role: roleSchema,
  email: z.string().nullable(),
  groupIds: z.array(idSchema),
  createdBy: idSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const createdInviteSchema = inviteSchema.extend({
  code: z.string().describe('Returned only once.'),
  mailState: z.enum(['none', 'queued', 'not_configured']),
});
export type CreatedInvite = z.infer<typeof createdInviteSchema>;
export type MailState = CreatedInvite['mailState'];

export const createInviteSchema = z.object({
  id: idSchema.optional(),
  role: roleSchema,
  email: emailSchema.optional(),
  groupIds: idListSchema.default([]),
  language: languageSchema.optional().describe("Language of the mail. Defaults to the caller's."),
});
export type CreateInviteInput = z.infer<typeof createInviteSchema>;
