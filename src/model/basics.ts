import {z} from 'zod';
import {knownZoneName} from './zoneName';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const prayerSchema = z.enum(PRAYERS);
export type Prayer = z.infer<typeof prayerSchema>;
export type PerPrayer<T> = Record<Prayer, T>;

export function perPrayer<T>(
  make: (prayer: Prayer, index: number) => T,
): PerPrayer<T> {
  return {
    fajr: make('fajr', 0),
    dhuhr: make('dhuhr', 1),
    asr: make('asr', 2),
    maghrib: make('maghrib', 3),
    isha: make('isha', 4),
  };
}

/** A calendar date, `YYYY-MM-DD`. Such strings sort as their dates do. */
export type IsoDate = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const FIRST_DATE = '1970-01-01';
export const LAST_DATE = '2199-12-31';

/** A clock that was reset to 1970 stands, before Fajr, in a day of 1969. */
const FIRST_STORED_DATE = '1969-12-01';

export const idSchema = z.string().min(1).max(200);
export const dateSchema = z.iso
  .date()
  .refine(date => date >= FIRST_STORED_DATE && date <= LAST_DATE);
export const clockSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const instantSchema = z
  .int()
  .min(0)
  .max(Date.UTC(2200, 0, 1));
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(zone => knownZoneName(zone) !== undefined);

export const LOCALES = ['en', 'de'] as const;
export type Locale = (typeof LOCALES)[number];
