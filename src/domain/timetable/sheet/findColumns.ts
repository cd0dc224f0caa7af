import {PRAYERS, type Prayer} from '../../../model/basics';
import type {Madhab} from '../../../model/settings';
import {JUMUAH, TIME_KINDS, type Column, type TimeKind} from '../cells';
import {isClock} from '../clock';
import type {SheetProblem} from '../problems';
import {readLabel, type Label} from './labels';
import type {Table} from './splitTables';

/** A column of the sheet, with what its header says. */
export interface SheetColumn extends Label {
  index: number;
  title: string;
  holdsTimes: boolean;
}

export interface ColumnChoices {
  /** Which Asr to take from a sheet that has both. */
  asrMadhab?: Madhab;
  /** What a column is that names only its prayer. */
  plainKind?: TimeKind;
}

export interface Layout {
  times: (Column & {index: number})[];
  hasBothAsrs: boolean;
  hasPlainColumns: boolean;
  problems: SheetProblem[];
}

export function describeColumns({header, rows}: Table): SheetColumn[] {
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  const lastNamed = header
    .map(line => line.cells.some(cell => readLabel(cell).name))
    .lastIndexOf(true);
  let group: Label['kind'];
  let prayer: Label['name'];

  return Array.from({length: width}, (_, index) => {
    const titles = header.map(line => line.cells[index] ?? '');
    const title = titles.filter(Boolean).join(' ');
    const label = readLabel(title);
    // "Jamaat" above the prayers' names spans those to its right.
    const upper = titles.slice(0, Math.max(0, lastNamed)).join(' ').trim();
    const startsOver = label.name === 'fajr' && prayer === 'isha';
    group = upper || startsOver ? readLabel(upper).kind : group;
    // "Sunrise" below a spanning "Fajr" is not a time of Fajr.
    const lowest = readLabel(titles[titles.length - 1] ?? '');
    const own = lowest.name === 'other' ? 'other' : label.name;

    const cells = rows.map(row => row.cells[index] ?? '').filter(Boolean);
    const holdsTimes =
      index > 0 &&
      (!label.calendar || !!own) &&
      cells.filter(cell => isClock(cell) && !/^(14|20)\d\d$/.test(cell))
        .length >
        cells.length / 2;
    const follows = !label.calendar && (label.kind ?? label.madhab);
    const name = own ?? (follows ? prayer : undefined);
    const named = label.name === 'other' ? label.standsFor : label.name;
    prayer = named ?? prayer;
    const kind = label.kind ?? (own && group);
    return {...label, name, kind, index, title, holdsTimes};
  });
}

/** Leaves one Asr adhan of two. Unless they say so, the Hanafi one is second. */
function chooseAsr(columns: SheetColumn[], wanted: Madhab): SheetColumn[] {
  const isAdhan = ({kind}: Label) => kind !== 'jamaa' && kind !== 'iqama';
  const adhansOf = (prayer: Prayer) =>
    columns.filter(column => column.name === prayer && isAdhan(column));
  const asrs = adhansOf('asr');
  const [first, second] = asrs;
  const labelled = asrs.some(column => column.madhab);
  if (!first || !second || !(labelled || adhansOf('dhuhr').length === 1)) {
    return columns;
  }
  const swapped = first.madhab === 'hanafi' || second.madhab === 'standard';
  const unwanted = swapped === (wanted === 'hanafi') ? second : first;
  return columns.filter(column => column !== unwanted);
}

/** Gives each of a prayer's columns its kind: named ones first. */
function assignKinds(columns: SheetColumn[], plainKind: TimeKind) {
  const taken = new Map<TimeKind, SheetColumn>();
  for (const column of columns) {
    if (column.kind && column.kind !== 'any' && !taken.has(column.kind)) {
      taken.set(column.kind, column);
    }
  }
  for (const column of columns) {
    const free = TIME_KINDS.slice(TIME_KINDS.indexOf(plainKind)).find(
      kind => !taken.has(kind),
    );
    if (free && (!column.kind || column.kind === 'any')) {
      taken.set(free, column);
    }
  }
  return taken;
}

/** Where a khutbah and its iqama are both listed, they are one sitting. */
function sittingsAmong(columns: SheetColumn[]): SheetColumn[] {
  const all = columns.filter(column => column.name === 'jumuah');
  const openings = all.filter(({kind}) => !kind || kind === 'adhan');
  return openings.length > 0 ? openings : all;
}

/** Whether the header names prayers, and over the columns that hold them. */
export function namesItsColumns({header}: Table, columns: SheetColumn[]) {
  const isPrayer = ({name}: Label) => !!name && name !== 'other';
  const outOfLine =
    columns.some(column => column.holdsTimes && !column.name) &&
    (header[0]?.cells ?? [])
      .slice(columns.length)
      .map(readLabel)
      .some(isPrayer);
  return (
    columns.some(column => isPrayer(column) || column.standsFor) && !outOfLine
  );
}

export function findColumns(
  table: Table,
  described: SheetColumn[],
  {asrMadhab = 'standard', plainKind = 'adhan'}: ColumnChoices,
): Layout {
  const columns = chooseAsr(described, asrMadhab);

  const givesAdhans = columns.some(column => column.kind === 'adhan');

  const times = PRAYERS.flatMap(prayer => {
    const own = columns.filter(column => column.name === prayer);
    const kinds = assignKinds(own, plainKind);
    const standIn = columns.find(
      column => column.name === 'other' && column.standsFor === prayer,
    );
    if (standIn && !kinds.has('adhan') && plainKind === 'adhan') {
      kinds.set('adhan', standIn);
    }
    // Maghrib is prayed at sunset, so many sheets give only its jamaa.
    const congregation = kinds.get('jamaa');
    if (
      prayer === 'maghrib' &&
      congregation &&
      !kinds.has('adhan') &&
      givesAdhans
    ) {
      kinds.set('adhan', congregation);
    }
    return [...kinds].map(([kind, {index}]): Layout['times'][number] => ({
      prayer,
      kind,
      index,
    }));
  });
  times.push(...sittingsAmong(columns).map(({index}) => ({...JUMUAH, index})));

  const line = (table.header[table.header.length - 1] ?? table.rows[0])?.number;
  const unused = columns.filter(
    ({index, name, holdsTimes}) =>
      holdsTimes &&
      name !== 'other' &&
      name !== 'jumuah' &&
      !times.some(time => time.index === index),
  );

  return {
    times,
    hasPlainColumns: columns.some(
      ({name, kind}) => !kind && PRAYERS.some(prayer => prayer === name),
    ),
    hasBothAsrs: columns.length < described.length,
    problems: unused.map(({title, index}) => ({
      code: 'unknownColumn',
      line,
      value: title || String(index + 1),
    })),
  };
}
