import { z } from 'zod';
import { profileFieldsSchema } from './profile';

const emailSchema = z.string().trim().toLowerCase().max(254, 'emailInvalid').pipe(z.email('emailInvalid'));
const passwordSchema = z.string().min(8, 'passwordLength').max(200, 'passwordLength');

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required').max(200, 'passwordLength'),
});
export type SignIn = z.infer<typeof signInSchema>;

export const passwordCheckSchema = signInSchema.pick({ password: true });
export type PasswordCheck = z.infer<typeof passwordCheckSchema>;

export const signUpSchema = z.object({ email: emailSchema, password: passwordSchema, profile: profileFieldsSchema });
export type SignUp = z.infer<typeof signUpSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  recoveryCode: z.string().trim().min(1, 'required').max(100, 'required'),
  password: passwordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  // An answer is not judged by the phone's clock, which may be years behind, nor by rules newer than the name.
  profile: profileFieldsSchema.extend({ birthYear: z.int().nullable(), displayName: z.string() }),
  /** How many requests have turned visibility off. */
  timesHidden: z.int(),
});
export type Account = z.infer<typeof accountSchema>;

export const profileChangeSchema = profileFieldsSchema.partial().extend({
  /** As the sender last heard it. If the rider has hidden since, the change does not turn visibility on. */
  timesHidden: z.int().optional(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const accountCheckSchema = z.object({ exists: z.boolean() });

export const signedInSchema = z.object({ token: z.string(), account: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** A recovery code is shown once and works once. */
export const issuedCodeSchema = z.object({ recoveryCode: z.string() });

export const signedInWithCodeSchema = signedInSchema.extend(issuedCodeSchema.shape);
export type SignedInWithCode = z.infer<typeof signedInWithCodeSchema>;
