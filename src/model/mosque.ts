import {z} from 'zod';
import {
  clockSchema,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  perPrayer,
  timeZoneSchema,
} from './basics';
import type {KindEntries} from './kind';

export const mosqueSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(120),
  city: z.string().trim().min(1).max(120),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timeZone: timeZoneSchema,
  /** When it last published times. */
  publishedAt: instantSchema.nullable(),
});
export type Mosque = z.infer<typeof mosqueSchema>;

const publishedPrayerSchema = z.object({
  adhan: clockSchema,
  jamaa: clockSchema.optional(),
  iqama: clockSchema.optional(),
});
export type PublishedPrayer = z.infer<typeof publishedPrayerSchema>;

export const MAX_SITTINGS = 3;

/** One row of a mosque's timetable, in the mosque's wall-clock time. */
export const timetableDaySchema = z.object({
  date: dateSchema,
  ...perPrayer(() => publishedPrayerSchema),
  jumuah: z.array(clockSchema).max(MAX_SITTINGS).optional(),
});
export type TimetableDay = z.infer<typeof timetableDaySchema>;

/** A published day as cached on the device. Its id is `<mosqueId>/<date>`. */
export const mosqueDaySchema = z.object({
  id: idSchema,
  mosqueId: idSchema,
  date: dateSchema,
  timeZone: timeZoneSchema,
  times: timetableDaySchema,
  publishedAt: instantSchema,
});
export type MosqueDay = z.infer<typeof mosqueDaySchema>;

export const MOSQUE_KINDS = {
  mosqueDay: {schema: mosqueDaySchema, sharing: 'device'},
} satisfies KindEntries;
