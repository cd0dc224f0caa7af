import {z} from 'zod';
import {dateSchema, idSchema} from '../basics';
import {publishedDaySchema, mosqueSchema, timetableDaySchema} from '../mosque';
import {addressSchema} from './accounts';
import {doneSchema, idParams, oneLine, personParams, type Route} from './route';

export const mosqueDraftSchema = mosqueSchema
  .omit({id: true, publishedAt: true})
  .extend({
    name: oneLine(mosqueSchema.shape.name),
    city: oneLine(mosqueSchema.shape.city),
  });

export const MAX_DAYS_AT_ONCE = 366;

const adminsSchema = z.array(
  z.object({userId: idSchema, name: z.string(), email: z.string()}),
);

export const MOSQUE_ROUTES = {
  searchMosques: {
    method: 'GET',
    url: '/mosques',
    summary: 'Find up to 30 mosques by words of their name or city',
    open: true,
    query: z.object({q: z.string().max(200).default('')}),
    reply: z.array(mosqueSchema),
  },
  getMosque: {
    method: 'GET',
    url: '/mosques/:id',
    summary: 'Read a mosque',
    open: true,
    params: idParams,
    reply: mosqueSchema,
  },
  getMosqueDays: {
    method: 'GET',
    url: '/mosques/:id/days',
    summary: 'Read the published days of a month, or of several from it on',
    open: true,
    params: idParams,
    query: z.object({
      month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
      months: z.coerce.number().int().min(1).max(36).optional(),
    }),
    reply: z.array(publishedDaySchema),
  },
  myMosques: {
    method: 'GET',
    url: '/my/mosques',
    summary: 'List the mosques that you administer',
    reply: z.array(mosqueSchema),
  },
  createMosque: {
    method: 'POST',
    url: '/mosques',
    summary: 'Create a mosque, with you as its admin',
    body: mosqueDraftSchema,
    reply: mosqueSchema,
  },
  updateMosque: {
    method: 'PUT',
    url: '/mosques/:id',
    summary: "Correct a mosque's name or place",
    params: idParams,
    body: mosqueDraftSchema,
    reply: mosqueSchema,
  },
  deleteMosque: {
    method: 'DELETE',
    url: '/mosques/:id',
    summary: 'Remove a mosque with its times, as its only admin',
    params: idParams,
    reply: doneSchema,
  },
  publishMosqueDays: {
    method: 'PUT',
    url: '/mosques/:id/days',
    summary:
      'Publish days in place of those of the same dates, or withdraw days',
    params: idParams,
    body: z
      .object({
        days: z.array(timetableDaySchema).max(MAX_DAYS_AT_ONCE),
        withdrawn: z.array(dateSchema).max(MAX_DAYS_AT_ONCE).optional(),
      })
      .refine(({days, withdrawn = []}) => days.length + withdrawn.length > 0),
    reply: mosqueSchema,
  },
  getMosqueAdmins: {
    method: 'GET',
    url: '/mosques/:id/admins',
    summary: "List a mosque's admins",
    params: idParams,
    reply: adminsSchema,
  },
  addMosqueAdmin: {
    method: 'POST',
    url: '/mosques/:id/admins',
    summary: 'Make the account with this email an admin',
    params: idParams,
    body: z.object({email: addressSchema}),
    reply: adminsSchema,
  },
  removeMosqueAdmin: {
    method: 'DELETE',
    url: '/mosques/:id/admins/:userId',
    summary: 'Remove an admin other than the last',
    params: personParams,
    reply: adminsSchema,
  },
} as const satisfies Record<string, Route>;
