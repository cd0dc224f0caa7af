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

/** A day as the server gives it. Its id is `<mosqueId>/<date>`. */
export const publishedDaySchema = z.object({
  id: idSchema,
  mosqueId: idSchema,
  date: dateSchema,
  timeZone: timeZoneSchema,
  times: timetableDaySchema,
  publishedAt: instantSchema,
});

/** The user's own sheet may give iqamas alone, over other adhans. */
const sheetDaySchema = timetableDaySchema.extend(
  perPrayer(() => publishedPrayerSchema.partial()),
);
export type SheetDay = z.infer<typeof sheetDaySchema>;

/** A day on the device: the followed mosque's, or of the user's own sheet. */
const mosqueDaySchema = publishedDaySchema.extend({times: sheetDaySchema});
export type MosqueDay = z.infer<typeof mosqueDaySchema>;

export const MOSQUE_KINDS = {
  mosqueDay: {schema: mosqueDaySchema, sharing: 'device'},
} satisfies KindEntries;
