import {pick} from '../../src/domain/fields';
import {EDITED_FIELDS, blankDraft, newTask} from '../../src/domain/tasks/draft';
import {SYNC_PROTOCOL, type Write} from '../../src/model/api/sync';
import type {Task} from '../../src/model/task';
import type {TimeEntry} from '../../src/model/timeEntry';
import {upgradeRow} from '../../src/model/upgradeRow';

export const MOSQUE = {
  name: 'Şehitlik-Moschee',
  city: 'Berlin',
  lat: 52.48,
  lng: 13.41,
  timeZone: 'Europe/Berlin',
};

export const timetableDay = (date: string) => ({
  date,
  fajr: {adhan: '06:07', iqama: '06:30'},
  dhuhr: {adhan: '12:16', jamaa: '12:45'},
  asr: {adhan: '14:02'},
  maghrib: {adhan: '16:21'},
  isha: {adhan: '18:19'},
});

export const PROJECT = {
  name: 'Iftar',
  color: '#2E7D32',
  archived: false,
  createdAt: 1,
};

export const sampleTask = (id: string, fields: Partial<Task> = {}): Task => {
  const draft = {...blankDraft('2027-01-15', 'dhuhr'), title: `Task ${id}`};
  return {...newTask(id, pick(draft, EDITED_FIELDS), 1), ...fields};
};

export const sampleEntry = (
  id: string,
  taskId: string,
  fields: Partial<TimeEntry> = {},
) => {
  const first = {id, taskId, start: 1, end: 2};
  const {row} = upgradeRow('timeEntry', {row: first, stamps: {'*': 0}}, 1);
  return {...row, ...fields} as TimeEntry;
};

export const taskWrite = (
  id: string,
  fields: Partial<Task> = {},
  updatedAt = Date.now(),
): Write => ({
  kind: 'task',
  id,
  set: {...sampleTask(id, fields), deleted: false},
  updatedAt,
});

/** A request that pulls everything. */
export const syncOf = (...writes: Write[]) => ({
  body: {protocol: SYNC_PROTOCOL, planner: true, cursors: [], writes},
});
