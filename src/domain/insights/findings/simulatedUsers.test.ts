import {PEOPLE, perHourAwake, simulate} from '../testing/simulatedUser';

/**
 * Twenty lives are too few to judge a share by, so the quick run takes all
 * kinds of people together. SIMULATED_USERS judges and prints each kind.
 */
const USERS = Number(process.env.SIMULATED_USERS ?? 20);
const GROUPS = process.env.SIMULATED_USERS
  ? Object.entries(PEOPLE).map(([who, person]) => [who, [person]])
  : [[Object.keys(PEOPLE).join(', '), Object.values(PEOPLE)]];

const usersOf = (people, count) =>
  people.flatMap(person =>
    Array.from({length: count}, (_, index) => ({person, seed: 1000 + index})),
  );

function shareOf(name, outcomes) {
  const share = outcomes.filter(Boolean).length / outcomes.length;
  if (process.env.SIMULATED_USERS) {
    process.stdout.write(`${name}: ${(100 * share).toFixed(1)}%\n`);
  }
  return share;
}

const PLANTED = {
  'one leading window': [
    {windows: () => [1, 1, 4, 1, 1]},
    {kind: 'prayers', prayers: ['asr']},
  ],
  'two leading windows': [
    {windows: () => [10, 9, 2, 1, 1]},
    {kind: 'prayers', prayers: ['fajr', 'dhuhr']},
  ],
  'a short, busy window': [
    {windows: perHourAwake([1, 1, 1, 3, 1])},
    {kind: 'prayers', pace: {prayer: 'maghrib', leads: true}},
  ],
  'weekdays against weekends': [
    {weekdays: [0.3, 1.3, 1.3, 1.3, 1.3, 1.3, 0.3]},
    {kind: 'weekdays', weekdays: [1, 2, 3, 4, 5]},
  ],
  'one full weekday': [
    {weekdays: [1, 1, 1, 3, 1, 1, 1]},
    {kind: 'weekdays', weekdays: [3]},
  ],
  'a slipping window': [
    {slips: [0.15, 0.15, 0.7, 0.15, 0.15]},
    {kind: 'slip', prayer: 'asr'},
  ],
  'tasks that run long': [{pace: 1.5}, {kind: 'overrun'}],
  'a series that runs long': [
    {seriesPace: 1.7},
    {kind: 'longSeries', seriesId: 'weekly'},
  ],
  'a prayer that meetings make late': [
    {lateInMeeting: 0.7},
    {kind: 'clash', prayer: 'asr'},
  ],
};

const has = ({findings}, wanted) =>
  findings.some(finding =>
    Object.entries(wanted).every(
      ([key, value]) => JSON.stringify(finding[key]) === JSON.stringify(value),
    ),
  );

describe.each(GROUPS)('for %s', (who, people) => {
  test.each(Object.entries(PLANTED))(
    '%s is found nine times in ten',
    (what, [pattern, wanted]) => {
      const found = usersOf(people, USERS).map(({person, seed}) => {
        const user = simulate(person, seed, pattern);
        // Ticks at night hide the windows until the user has them recounted.
        return has(
          person.ticksAtNight && pattern.windows
            ? user.recounted()
            : user.report,
          wanted,
        );
      });
      expect(shareOf(`${who}, ${what}`, found)).toBeGreaterThanOrEqual(0.9);
    },
  );

  test('with no pattern, fewer than one in twenty get any false finding', () => {
    const wrong = usersOf(people, 3 * USERS).map(({person, seed}) => {
      const {findings} = simulate(person, seed).report;
      // The habit of ticking at night is real, and is named for those who have it.
      expect(findings.some(each => each.kind === 'batch')).toBe(
        Boolean(person.ticksAtNight),
      );
      return findings.some(each => each.kind !== 'batch');
    });
    expect(shareOf(`${who}, a false finding`, wrong)).toBeLessThan(0.05);
  });
});
