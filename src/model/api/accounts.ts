import {z} from 'zod';
import {idSchema} from '../basics';
import {nameSchema} from '../project';
import {doneSchema, oneLine, type Route} from './route';

export const PASSWORD_LENGTH = {min: 8, max: 200} as const;

export const addressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@\p{Cc}]+@[^\s@.\p{Cc}]+(\.[^\s@.\p{Cc}]+)+$/u);
const typedPassword = z.string().min(1).max(PASSWORD_LENGTH.max);
const newPassword = typedPassword.min(PASSWORD_LENGTH.min);

const sessionSchema = z.object({
  token: z.string(),
  userId: idSchema,
  email: z.string(),
  name: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

/** The recovery code is shown once; the server keeps only its hash. */
const newSessionSchema = sessionSchema.extend({recoveryCode: z.string()});

export const ACCOUNT_ROUTES = {
  signUp: {
    method: 'POST',
    url: '/auth/signup',
    summary: 'Create an account and sign in',
    open: true,
    body: z.object({
      /** What other members see. The default is the email's first part. */
      name: oneLine(nameSchema).optional(),
      email: addressSchema,
      password: newPassword,
    }),
    reply: newSessionSchema,
  },
  signIn: {
    method: 'POST',
    url: '/auth/signin',
    summary: 'Sign in',
    open: true,
    body: z.object({email: addressSchema, password: typedPassword}),
    reply: sessionSchema,
  },
  recover: {
    method: 'POST',
    url: '/auth/recover',
    summary: 'Set a new password with the recovery code; ends other sessions',
    open: true,
    body: z.object({
      email: addressSchema,
      recoveryCode: z.string().trim().min(1).max(100),
      password: newPassword,
    }),
    reply: newSessionSchema,
  },
  changePassword: {
    method: 'POST',
    url: '/auth/password',
    summary: 'Set a new password; ends other sessions',
    body: z.object({password: typedPassword, newPassword}),
    reply: doneSchema,
  },
  renewRecoveryCode: {
    method: 'POST',
    url: '/auth/recovery-code',
    summary: 'Get a new recovery code in place of the old one',
    body: z.object({password: typedPassword}),
    reply: z.object({recoveryCode: z.string()}),
  },
  readAccount: {
    method: 'GET',
    url: '/auth/account',
    summary: 'Ask whether the server holds a planner for the account',
    reply: z.object({hasPlanner: z.boolean()}),
  },
  signOut: {
    method: 'POST',
    url: '/auth/signout',
    summary: 'End this session',
    reply: doneSchema,
  },
  deleteAccount: {
    method: 'POST',
    url: '/auth/delete',
    summary: 'Delete the account, its planner and the projects that it owns',
    body: z.object({password: typedPassword}),
    reply: doneSchema,
  },
} as const satisfies Record<string, Route>;
