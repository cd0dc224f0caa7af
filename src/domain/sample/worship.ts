import {PRAYERS, type Prayer} from '../../model/basics';
import type {Task} from '../../model/task';
import {
  PRACTICE_DEFAULTS,
  BADGE_THRESHOLDS,
  PRAYER_MARKS,
  type Badge,
  type DayReview,
  type Practice,
  type PracticeLog,
  type PrayerLog,
} from '../../model/worship';
import type {PrayerDay} from '../prayer/prayerDay';
import {pinnedStart} from '../schedule/anchors';
import {prayerLogId} from '../schedule/planDays';
import {usualSlot} from '../schedule/prayerSlots';
import {overlapOf, spanFrom} from '../schedule/spans';
import {occursOn} from '../series/recurrence';
import {MINUTE} from '../time/dates';
import type {Scene} from './scene';
import {GRATITUDE, INTENTIONS, say, type Phrase} from './vocabulary';

/** The odds of each mark, in the order of `PRAYER_MARKS`. */
const MARK_ODDS: Record<Prayer, number[]> = {
  fajr: [58, 18, 14, 3, 7],
  dhuhr: [60, 22, 8, 1, 9],
  asr: [68, 12, 8, 1, 10],
  maghrib: [50, 40, 4, 0, 6],
  isha: [46, 42, 5, 1, 6],
};

/** The same for a prayer that falls in a meeting. */
const ODDS_IN_MEETING = [25, 0, 65, 2, 8];

const PRACTICES: [Phrase, Prayer, offsetMin: number, keptShare: number][] = [
  [['Morning adhkar', 'Morgen-Adhkar'], 'fajr', 20, 0.97],
  [['Evening adhkar', 'Abend-Adhkar'], 'asr', 40, 0.85],
  [['Witr', 'Witr'], 'isha', 60, 0.92],
];

function isInMeeting(day: PrayerDay, prayer: Prayer, rules: readonly Task[]) {
  return rules.some(rule => {
    const start =
      rule.anchorMode === 'fixed' &&
      occursOn(rule, day.date) &&
      pinnedStart(day, rule);
    return (
      start &&
      overlapOf(
        spanFrom(start, rule.durationMin),
        usualSlot(day, day.windows[prayer]),
      ) > 0
    );
  });
}

function samplePrayerLogs(
  {dice, almanac, dates, now}: Scene,
  rules: readonly Task[],
): PrayerLog[] {
  return dates.flatMap(date =>
    PRAYERS.flatMap(prayer => {
      const odds = isInMeeting(almanac(date), prayer, rules)
        ? ODDS_IN_MEETING
        : MARK_ODDS[prayer];
      const status = PRAYER_MARKS[dice.weighted(odds)] ?? 'unset';
      const prayed = almanac(date).windows[prayer].adhan + 30 * MINUTE <= now;
      return prayed && status !== 'unset'
        ? [{id: prayerLogId(date, prayer), date, prayer, status}]
        : [];
    }),
  );
}

function samplePractices({dice, almanac, dates, now, today, locale}: Scene) {
  const practice: Practice[] = [];
  const practiceLog: PracticeLog[] = [];
  const badge: Badge[] = [];
  for (const [name, anchorPrayer, offsetMin, keptShare] of PRACTICES) {
    const practiceId = `sample-practice-${anchorPrayer}`;
    practice.push({
      ...PRACTICE_DEFAULTS,
      id: practiceId,
      name: say(name, locale),
      anchorPrayer,
      offsetMin,
      active: true,
      startDate: dates[0] ?? today,
    });
    let streak = 0;
    for (const date of dates) {
      const {adhan} = almanac(date).windows[anchorPrayer];
      const earnedAt = adhan + (offsetMin + 10) * MINUTE;
      streak = earnedAt <= now && dice.chance(keptShare) ? streak + 1 : 0;
      if (streak > 0) {
        const state = date < today && dice.chance(0.04) ? 'madeUp' : 'done';
        practiceLog.push({
          id: `${practiceId}/${date}`,
          practiceId,
          date,
          state,
        });
      }
      const threshold = BADGE_THRESHOLDS.find(each => each === streak);
      const id = `${practiceId}/${threshold}`;
      if (threshold && !badge.some(each => each.id === id)) {
        badge.push({id, practiceId, threshold, earnedAt});
      }
    }
  }
  return {practice, practiceLog, badge};
}

function sampleReviews({dice, dates, today, locale}: Scene): DayReview[] {
  return dates
    .filter(date => date < today && dice.chance(0.6))
    .map(date => ({
      id: date,
      date,
      grateful: say(dice.pick(GRATITUDE), locale),
      plan: say(dice.pick(INTENTIONS), locale),
    }));
}

export function sampleWorship(scene: Scene, rules: readonly Task[]) {
  return {
    ...samplePractices(scene),
    prayerLog: samplePrayerLogs(scene, rules),
    dayReview: sampleReviews(scene),
  };
}
