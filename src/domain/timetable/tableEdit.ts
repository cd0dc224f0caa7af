import {PRAYERS, perPrayer, type IsoDate} from '../../model/basics';
import type {SheetDay} from '../../model/mosque';
import {
  columnKey,
  mergeDrafts,
  type Draft,
  type DraftRow,
  type Site,
} from './cells';
import {isError} from './problems';
import {readDraft} from './readDraft';

/** A table in the editor: what is in use, and what the user made of it. */
export interface TableEdit {
  published: Draft;
  draft: Draft;
}

export const ADHAN_KEYS = PRAYERS.map(prayer =>
  columnKey({prayer, kind: 'adhan'}),
);

export const pickDays = (draft: Draft, isWanted: (date: IsoDate) => boolean) =>
  Object.fromEntries(Object.entries(draft).filter(([date]) => isWanted(date)));

export const pickEdit = (
  {published, draft}: TableEdit,
  isWanted: (date: IsoDate) => boolean,
): TableEdit => ({
  published: pickDays(published, isWanted),
  draft: pickDays(draft, isWanted),
});

export const monthsOf = (draft: Draft) =>
  [...new Set(Object.keys(draft).map(date => date.slice(0, 7)))].sort();

/** The cells that differ, with an empty text for each that was cleared. */
export function changesIn({published, draft}: TableEdit): Draft {
  const changes: Draft = {};
  for (const date of Object.keys({...published, ...draft})) {
    for (const key of Object.keys({...published[date], ...draft[date]})) {
      const text = draft[date]?.[key] ?? '';
      if (text !== (published[date]?.[key] ?? '')) {
        changes[date] = {...changes[date], [key]: text};
      }
    }
  }
  return changes;
}

/** Keeps the user's own changes on top of what is published now. */
export function rebaseEdit(edit: TableEdit, published: Draft): TableEdit {
  return {published, draft: mergeDrafts(published, changesIn(edit))};
}

/** The adhans that hold on a day of the user's own table that gives none. */
export type StandIn = (date: IsoDate) => DraftRow;

/** Fills the adhans for which a sheet has no column, unless it has none at all. */
export function withMissingAdhans(sheet: Draft, standIn: StandIn): Draft {
  const rows = Object.entries(sheet);
  const missing = ADHAN_KEYS.filter(key => rows.every(([, row]) => !row[key]));
  if (missing.length === 0 || missing.length === ADHAN_KEYS.length) {
    return sheet;
  }
  const filled = rows.map(([date, row]) => {
    const adhans = standIn(date);
    return [
      date,
      {...row, ...Object.fromEntries(missing.map(key => [key, adhans[key]]))},
    ];
  });
  return Object.fromEntries(filled);
}

export type TableCheck = ReturnType<typeof checkTable>;

/** What publishing would send and withdraw, and what speaks against it. */
export function checkTable(
  {published, draft}: TableEdit,
  site: Site,
  standIn?: StandIn,
) {
  const has = (date: IsoDate, key: string) => !!draft[date]?.[key]?.trim();
  const begun = pickDays(draft, date =>
    Object.keys(draft[date] ?? {}).some(key => has(date, key)),
  );
  const lent = Object.keys(begun).filter(
    date => standIn && !ADHAN_KEYS.some(key => has(date, key)),
  );
  const withRows = (rowOn: StandIn) =>
    Object.fromEntries(lent.map(date => [date, rowOn(date)]));
  const read = readDraft(
    standIn ? mergeDrafts(begun, withRows(standIn)) : begun,
    site,
  );
  const noAdhans = Object.fromEntries(ADHAN_KEYS.map(key => [key, '']));
  const tidy = mergeDrafts(
    read.tidy,
    withRows(() => noAdhans),
  );

  const changes = changesIn({published, draft: tidy});
  const changedDates = Object.keys(changes).sort();
  return {
    tidy,
    changedDates,
    changedDays: read.days
      .filter(day => changes[day.date])
      .map((day): SheetDay =>
        lent.includes(day.date)
          ? {
              ...day,
              ...perPrayer(prayer => ({...day[prayer], adhan: undefined})),
            }
          : day,
      ),
    withdrawn: changedDates.filter(date => !tidy[date]),
    errors: read.problems.filter(isError),
    /** A time that was published before has had its second look. */
    warnings: read.problems.filter(
      problem => !isError(problem) && changes[problem.date],
    ),
  };
}
