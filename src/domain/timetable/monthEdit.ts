import type {IsoDate} from '../../model/basics';
import {mergeDrafts, type Draft, type Site} from './cells';
import {isError} from './problems';
import {readDraft} from './readDraft';

/** A month in the editor: what the server had, and what the admin made of it. */
export interface MonthEdit {
  published: Draft;
  draft: Draft;
}

/** The cells that differ, with an empty text for each that was cleared. */
export function changesIn({published, draft}: MonthEdit): Draft {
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

/** Keeps the admin's own changes on top of what is published now. */
export function rebaseEdit(edit: MonthEdit, published: Draft): MonthEdit {
  return {published, draft: mergeDrafts(published, changesIn(edit))};
}

export type MonthCheck = ReturnType<typeof checkMonth>;

/** What publishing would send, and what speaks against it. */
export function checkMonth({published, draft}: MonthEdit, site: Site) {
  const isBegun = (date: IsoDate) =>
    published[date] ??
    Object.values(draft[date] ?? {}).some(text => text.trim());
  const begun = Object.entries(draft).filter(([date]) => isBegun(date));
  const {days, problems, tidy} = readDraft(Object.fromEntries(begun), site);
  const changes = changesIn({published, draft: tidy});
  return {
    tidy,
    changedDates: Object.keys(changes),
    changedDays: days.filter(day => changes[day.date]),
    errors: problems.filter(isError),
    /** A time that was published before has had its second look. */
    warnings: problems.filter(
      problem => !isError(problem) && changes[problem.date],
    ),
  };
}
