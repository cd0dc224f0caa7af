import {z} from 'zod';
import {
  LOCALES,
  clockSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  perPrayer,
  timeZoneSchema,
  type Locale,
} from './basics';
import type {KindEntries} from './kind';
import {LIVED_TIME_KINDS} from './livedTime';
import {MAX_SITTINGS, mosqueSchema} from './mosque';
import {ownTimesSchema} from './ownTimes';
import {DEFAULT_REMINDERS, reminderSettingsSchema} from './reminderSettings';

export const METHODS = ['MWL', 'ISNA', 'Egypt', 'Makkah', 'Karachi'] as const;
export const MADHABS = ['standard', 'hanafi'] as const;
/** When the one-seventh rule applies: without the angle, or as a bound. */
export const NIGHT_RULES = ['whenNeeded', 'allYear'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export type Method = (typeof METHODS)[number];
export type Madhab = (typeof MADHABS)[number];
export type NightRule = (typeof NIGHT_RULES)[number];

export const MAX_ADJUSTMENT_MIN = 60;
export const MAX_PRAYER_MIN = 60;
export const MAX_HIJRI_SHIFT = 2;
export const MAX_WEEKLY_GOAL_MIN = 168 * 60;

export const placeSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  cityLabel: z.string().trim().min(1).max(120),
  timeZone: timeZoneSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** The time that a day keeps for prayer and for sleep. */
const routineSchema = z.object({
  /** The minutes that each prayer keeps for itself. */
  prayerMin: z.int().min(0).max(MAX_PRAYER_MIN),
  attendsJumuah: z.boolean(),
  /** Which Jumu'ah sitting the user attends, from 0. */
  jumuahSitting: z
    .int()
    .min(0)
    .max(MAX_SITTINGS - 1),
  bedtime: clockSchema,
  /** Null for "up from Fajr". */
  wakeTime: clockSchema.nullable(),
});
export type Routine = z.infer<typeof routineSchema>;

export const DEFAULT_WAKE_TIME = '06:30';
export const DEFAULT_ROUTINE: Routine = {
  prayerMin: 15,
  attendsJumuah: true,
  jumuahSitting: 0,
  bedtime: '23:00',
  wakeTime: DEFAULT_WAKE_TIME,
};

/** All that decides a day's times. Its history keeps past days as they were. */
const timesBasisSchema = z.object({
  place: placeSchema,
  method: z.enum(METHODS),
  asrMadhab: z.enum(MADHABS),
  nightRule: z.enum(NIGHT_RULES),
  adjustments: z.object(
    perPrayer(() => z.int().min(-MAX_ADJUSTMENT_MIN).max(MAX_ADJUSTMENT_MIN)),
  ),
  mosqueId: idSchema.nullable(),
  ownTimes: ownTimesSchema.nullable(),
  /** Whether Makkah's Isha is later in Ramadan. Null until the user is asked. */
  lateRamadanIsha: z.boolean().nullable(),
  hijriShift: z.int().min(-MAX_HIJRI_SHIFT).max(MAX_HIJRI_SHIFT),
  /** Null in the periods of version 1, which take the next period's. */
  routine: routineSchema.nullable(),
});
export type TimesBasis = z.infer<typeof timesBasisSchema>;

/** The basis that held from `since` until the next period. */
export const placePeriodSchema = z.object({
  id: idSchema,
  since: instantSchema,
  basis: timesBasisSchema,
});
export type PlacePeriod = z.infer<typeof placePeriodSchema>;

export const PLACE_KINDS = {
  placePeriod: {
    schema: placePeriodSchema,
    sharing: 'device',
    upgrades: {
      2: {
        converts: ({basis}) => ({
          basis: {
            ...Object(basis),
            ownTimes: null,
            lateRamadanIsha: null,
            hijriShift: 0,
            routine: null,
          },
        }),
      },
    },
  },
  ...LIVED_TIME_KINDS,
} satisfies KindEntries;

/** The user's choices. Premium and the account are kept apart from these. */
export const settingsSchema = z.object({
  ...timesBasisSchema.omit({mosqueId: true, routine: true}).shape,
  ...routineSchema.shape,
  place: placeSchema.nullable(),
  mosque: mosqueSchema.nullable(),
  onboarded: z.boolean(),
  locale: z.enum(LOCALES),
  theme: z.enum(THEMES),
  /** 0 means no goal. */
  weeklyGoalMin: z.int().min(0).max(MAX_WEEKLY_GOAL_MIN),
  /** 0 is Sunday. */
  weekStart: z.int().min(0).max(6),
  ...reminderSettingsSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(locale: Locale): Settings {
  return {
    place: null,
    method: 'MWL',
    asrMadhab: 'standard',
    nightRule: 'whenNeeded',
    adjustments: perPrayer(() => 0),
    ownTimes: null,
    mosque: null,
    onboarded: false,
    locale,
    theme: 'system',
    ...DEFAULT_ROUTINE,
    lateRamadanIsha: null,
    hijriShift: 0,
    weeklyGoalMin: 0,
    weekStart: 1,
    ...DEFAULT_REMINDERS,
  };
}
