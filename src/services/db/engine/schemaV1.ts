import type {Database} from './database';

/**
 * Every entity's table has these besides its fields. `seq` is a rowid that
 * survives VACUUM, and `unsent` lists the fields that no server has confirmed.
 */
const BOOKKEEPING = `seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE,
  deleted INTEGER NOT NULL, updatedAt INTEGER NOT NULL, stamps TEXT NOT NULL,
  unsent TEXT`;

const TIMING = `date TEXT NOT NULL, anchorPrayer TEXT NOT NULL,
  anchorMode TEXT NOT NULL, offsetMin INTEGER NOT NULL, fixedTime TEXT,
  durationMin INTEGER NOT NULL`;

const TABLES = {
  project: `name TEXT NOT NULL, color TEXT NOT NULL, shared INTEGER NOT NULL,
    ownerId TEXT, archived INTEGER NOT NULL, createdAt INTEGER NOT NULL`,
  member: `projectId TEXT NOT NULL, userId TEXT NOT NULL, name TEXT NOT NULL,
    role TEXT NOT NULL, joinedAt INTEGER NOT NULL`,
  milestone: `projectId TEXT NOT NULL, title TEXT NOT NULL, dueDate TEXT,
    done INTEGER NOT NULL`,
  task: `title TEXT NOT NULL, titleKey TEXT NOT NULL, ${TIMING},
    priority TEXT NOT NULL, recurrence TEXT NOT NULL, projectId TEXT,
    assigneeId TEXT, status TEXT NOT NULL, completedAt INTEGER,
    completedBy TEXT, createdAt INTEGER NOT NULL, notBefore INTEGER,
    seriesId TEXT, occurrenceDate TEXT, untilDate TEXT,
    carriesOver INTEGER NOT NULL, notes TEXT NOT NULL`,
  checklistItem: `taskId TEXT NOT NULL, text TEXT NOT NULL,
    done INTEGER NOT NULL, "order" INTEGER NOT NULL`,
  pastPlan: `taskId TEXT NOT NULL, ${TIMING}`,
  timeEntry: 'taskId TEXT NOT NULL, start INTEGER NOT NULL, "end" INTEGER',
  savedFilter: `name TEXT NOT NULL, projectIds TEXT NOT NULL,
    priorities TEXT NOT NULL, status TEXT, createdAt INTEGER NOT NULL`,
  practice: `name TEXT NOT NULL, anchorPrayer TEXT NOT NULL,
    offsetMin INTEGER NOT NULL, active INTEGER NOT NULL,
    startDate TEXT NOT NULL`,
  practiceLog:
    'practiceId TEXT NOT NULL, date TEXT NOT NULL, state TEXT NOT NULL',
  badge: `practiceId TEXT NOT NULL, threshold INTEGER NOT NULL,
    earnedAt INTEGER NOT NULL`,
  pause: 'startDate TEXT NOT NULL, endDate TEXT',
  prayerLog: 'date TEXT NOT NULL, prayer TEXT NOT NULL, status TEXT NOT NULL',
  dayReview: 'date TEXT NOT NULL, grateful TEXT NOT NULL, "plan" TEXT NOT NULL',
  placePeriod: 'since INTEGER NOT NULL, basis TEXT NOT NULL',
  mosqueDay: `mosqueId TEXT NOT NULL, date TEXT NOT NULL,
    timeZone TEXT NOT NULL, times TEXT NOT NULL, publishedAt INTEGER NOT NULL`,
};

/** A query uses a partial index only if it repeats the condition literally. */
const INDEXES = {
  taskByDate: 'task (date)',
  taskByProject: 'task (projectId, status, date)',
  taskByTitle: 'task (titleKey, createdAt) WHERE deleted = 0',
  taskBySlot: 'task (occurrenceDate) WHERE occurrenceDate IS NOT NULL',
  taskBySeries: 'task (seriesId, occurrenceDate) WHERE seriesId IS NOT NULL',
  taskByCompletion: 'task (completedAt) WHERE completedAt IS NOT NULL',
  taskRules: "task (untilDate) WHERE recurrence <> 'none' AND deleted = 0",
  taskCarried:
    "task (date) WHERE carriesOver = 1 AND status = 'open' AND deleted = 0",
  checklistByTask: 'checklistItem (taskId)',
  pastPlanByDate: 'pastPlan (date)',
  timeEntryByEnd: 'timeEntry ("end")',
  timeEntryByTask: 'timeEntry (taskId)',
  practiceLogByDate: 'practiceLog (date)',
  practiceLogByPractice: 'practiceLog (practiceId, date)',
  prayerLogByDate: 'prayerLog (date)',
  dayReviewByDate: 'dayReview (date)',
  mosqueDayByDate: 'mosqueDay (date)',
};

/** A prefix of an indexed length is read lazily, as a whole word is. */
const PREFIXES = '1,2,3,4,5,6,7,8,9,10';

/** Text is folded before it is indexed, so the tokenizers only split it. */
const FULL_TEXT = {
  fts4: `fts4(body, tokenize=simple, order=DESC, matchinfo=fts3, prefix="${PREFIXES}")`,
  fts5: `fts5(body, tokenize=ascii, detail=none, columnsize=0, prefix='${PREFIXES}')`,
};

export function schemaV1(fullText: Database['fullText']): string[] {
  return [
    ...Object.entries(TABLES).flatMap(([name, fields]) => [
      `CREATE TABLE ${name} (${BOOKKEEPING}, ${fields})`,
      `CREATE INDEX ${name}Unsent ON ${name} (seq) WHERE unsent IS NOT NULL`,
    ]),
    ...Object.entries(INDEXES).map(
      ([name, index]) => `CREATE INDEX ${name} ON ${index}`,
    ),
    `CREATE VIRTUAL TABLE taskSearch USING ${FULL_TEXT[fullText]}`,
    // Small values that must change in the same batch as rows do.
    'CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ];
}
