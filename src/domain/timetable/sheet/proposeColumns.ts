import {PRAYERS, type IsoDate, type Prayer} from '../../../model/basics';
import type {Madhab} from '../../../model/settings';
import {rowMinutes, type Column, type Site, type TimeKind} from '../cells';
import {clockNear} from '../clock';
import {expectedTimes} from '../expectedTimes';

/** A row's date, and its cells in the columns that hold times. */
export interface Sample {
  date: IsoDate;
  cells: string[];
}

interface Slot {
  prayer: Prayer;
  role: 'adhan' | 'secondAsr' | 'sunrise' | 'jamaa';
}

const adhansOf = (prayer: Prayer): Slot[] => [
  {prayer, role: 'adhan'},
  ...(prayer === 'asr' ? [{prayer, role: 'secondAsr'} as const] : []),
];
const jamaaOf = (prayer: Prayer): Slot => ({prayer, role: 'jamaa'});
const sunriseAfter = (prayer: Prayer): Slot[] =>
  prayer === 'fajr' ? [{prayer, role: 'sunrise'}] : [];

/** Sheets give all adhans and then all jamaas, or each prayer's together. */
const ORDERS: Slot[][] = [
  [
    ...PRAYERS.flatMap(prayer => [
      ...adhansOf(prayer),
      ...sunriseAfter(prayer),
    ]),
    ...PRAYERS.map(jamaaOf),
  ],
  PRAYERS.flatMap(prayer => [
    ...adhansOf(prayer),
    ...sunriseAfter(prayer),
    jamaaOf(prayer),
    ...sunriseAfter(prayer),
  ]),
];

/** Costs are minutes off. A column that fits nothing this well is left out. */
const UNFIT = 40;
/** A jamaa fits a wide span, so an adhan that fits as well comes first. */
const JAMAA_COST = 15;
const SECOND_ASR_COST = 8;
const LONGEST_WAIT = 180;

function costOf({prayer, role}: Slot, text: string, date: IsoDate, site: Site) {
  const expected = expectedTimes(date, site);
  const {usual, calculated, earliest} = expected[prayer];
  const near = role === 'sunrise' ? [expected.sunrise] : calculated;
  const time = clockNear(text, role === 'sunrise' ? expected.sunrise : usual);
  if (!time) {
    return [];
  }
  const minutes = rowMinutes(prayer, time);
  if (role !== 'jamaa') {
    const off = Math.min(...near.map(each => Math.abs(each - minutes)));
    return off + (role === 'secondAsr' ? SECOND_ASR_COST : 0);
  }
  const latest =
    prayer === 'fajr'
      ? expected.sunrise
      : Math.max(...calculated) + (prayer === 'maghrib' ? 30 : LONGEST_WAIT);
  return JAMAA_COST + Math.max(0, earliest - minutes, minutes - latest);
}

function median(values: number[]): number {
  return (
    [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? Infinity
  );
}

interface Fit {
  cost: number;
  slots: (Slot | null)[];
}

const cheapest = (fits: Fit[]) =>
  fits.reduce((best, fit) => (fit.cost < best.cost ? fit : best));

/** Gives the columns slots in this order, at the least cost. */
function align(
  order: Slot[],
  count: number,
  cost: (slot: Slot, column: number) => number,
) {
  // The best fit of the columns so far, by how many slots it may have used.
  let fits: Fit[] = Array(order.length + 1).fill({cost: 0, slots: []});
  for (let column = 0; column < count; column++) {
    const next: Fit[] = [];
    fits.forEach((fit, used) => {
      const [slot, before] = [order[used - 1], fits[used - 1]];
      const options = [{cost: fit.cost + UNFIT, slots: [...fit.slots, null]}];
      if (slot && before) {
        const total = before.cost + cost(slot, column);
        options.push({cost: total, slots: [...before.slots, slot]});
      }
      next.push(cheapest([...next.slice(-1), ...options]));
    });
    fits = next;
  }
  return cheapest(fits);
}

/** Five or six columns are the prayers, with sunrise after Fajr. */
export function usualColumns(count: number, kind: TimeKind) {
  const columns: (Column | null)[] = PRAYERS.map(prayer => ({prayer, kind}));
  columns.splice(1, 0, ...(count === 6 ? [null] : []));
  return columns.length === count ? columns : undefined;
}

/** Names columns by how near their times are to the calculated ones. */
export function proposeColumns(
  samples: Sample[],
  count: number,
  asrMadhab: Madhab,
  site: Site,
): (Column | null)[] {
  const cost = (slot: Slot, column: number) =>
    median(
      samples.flatMap(({date, cells}) =>
        costOf(slot, cells[column] ?? '', date, site),
      ),
    );
  const {slots} = cheapest(ORDERS.map(order => align(order, count, cost)));
  const hasBothAsrs = slots.some(slot => slot?.role === 'secondAsr');
  const unwanted =
    hasBothAsrs && asrMadhab === 'hanafi' ? 'adhan' : 'secondAsr';
  return slots.map(slot =>
    !slot ||
    slot.role === 'sunrise' ||
    (slot.prayer === 'asr' && slot.role === unwanted)
      ? null
      : {prayer: slot.prayer, kind: slot.role === 'jamaa' ? 'jamaa' : 'adhan'},
  );
}
