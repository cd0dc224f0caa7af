import {z} from 'zod';

export const MAX_INTERVAL = 99;

/** Sorted; 0 is Sunday. */
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1).max(7);

const common = {
  interval: z.int().min(1).max(MAX_INTERVAL),
  ramadanOnly: z.boolean(),
};

/** A month that lacks the day has its last one instead. */
const dayOfMonthSchema = z.int().min(1).max(31);

export const LAST = -1;

/** How a series repeats. Intervals count from its rule's `date`. */
export const repeatSchema = z.discriminatedUnion('unit', [
  z.object({unit: z.literal('day'), ...common}),
  z.object({unit: z.literal('week'), ...common, weekdays: weekdaysSchema}),
  z.object({unit: z.literal('month'), ...common, day: dayOfMonthSchema}),
  z.object({
    unit: z.literal('monthByWeekday'),
    ...common,
    nth: z.literal([1, 2, 3, 4, LAST]),
    weekday: z.int().min(0).max(6),
  }),
  z.object({
    unit: z.literal('year'),
    ...common,
    /** 1 is January. */
    month: z.int().min(1).max(12),
    day: dayOfMonthSchema,
  }),
]);
export type Repeat = z.infer<typeof repeatSchema>;

export const WORKDAYS = [1, 2, 3, 4, 5];

export const DAILY: Repeat = {unit: 'day', interval: 1, ramadanOnly: false};

export const weeklyOn = (...weekdays: number[]): Repeat => ({
  unit: 'week',
  interval: 1,
  ramadanOnly: false,
  weekdays,
});

/** Version 1 stored a word, and a weekly series kept to its date's weekday. */
export function repeatOfVersion1(word: unknown, date: unknown): Repeat | null {
  if (word === 'weekly') {
    return weeklyOn(new Date(String(date)).getUTCDay());
  }
  return word === 'daily' ? DAILY : null;
}
