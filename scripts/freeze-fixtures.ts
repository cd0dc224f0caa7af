// Usage: npx tsx scripts/freeze-fixtures.ts <version>
// Writes the backup and the databases that all later releases must open. Run
// it once for each new format; the files of a released one never change.
import {existsSync, writeFileSync} from 'node:fs';
import {assembleBackup, writeBackup} from '../src/domain/backup/writeBackup';
import {
  generateSample,
  sampleChanges,
} from '../src/domain/sample/generateSample';
import {perPrayer} from '../src/model/basics';
import {create} from '../src/model/change';
import {loadEverything} from '../src/services/db/queries/backupQueries';
import {openNodeDatabase} from '../src/services/db/drivers/nodeDatabase';
import {openRepository} from '../src/services/db/engine/repository';

const now = Date.parse('2027-01-06T12:41:00+01:00');
const date = '2027-01-05';
const base = `src/store/backup/fixtures/v${process.argv[2]}`;
const sample = generateSample({now, weeks: 2, tasks: 12});
const [project] = sample.rows.project;
const [task] = sample.rows.task;
const [practice] = sample.rows.practice;
if (!project || !task || !practice || existsSync(`${base}.json`)) {
  throw new Error(`The sample is empty, or ${base}.json exists`);
}
const projectId = project.id;
const hours = ['06:10', '12:15', '13:55', '16:10', '18:10'];

/** The kinds that the sample lacks. */
const rarer = [
  create('member', {
    id: `${projectId}/u`,
    projectId,
    userId: 'u',
    name: 'Owner',
    role: 'owner',
    joinedAt: now,
  }),
  create('milestone', {
    id: 'm',
    projectId,
    title: 'Prüfung',
    dueDate: date,
    done: false,
  }),
  create('pastPlan', {
    id: `${task.id}#${date}`,
    taskId: task.id,
    date,
    anchorPrayer: 'asr',
    anchorMode: 'window',
    offsetMin: 0,
    fixedTime: null,
    durationMin: 30,
  }),
  create('savedFilter', {
    id: 'f',
    name: 'Open',
    projectIds: [projectId],
    priorities: ['high'],
    status: 'open',
    createdAt: now,
  }),
  create('pause', {id: 'p', startDate: date, endDate: date}),
  create('badge', {
    id: `${practice.id}/7`,
    practiceId: practice.id,
    threshold: 7,
    earnedAt: now,
  }),
  create('mosqueDay', {
    id: `m/${date}`,
    mosqueId: 'm',
    date,
    timeZone: 'Europe/Berlin',
    times: {date, ...perPrayer((_, at) => ({adhan: String(hours[at])}))},
    publishedAt: now,
  }),
];

async function freeze(fullText: 'fts4' | 'fts5') {
  const db = openNodeDatabase(`${base}.${fullText}.sqlite`, fullText);
  await db.batch([['PRAGMA page_size = 1024']]);
  const repository = await openRepository(db, () => now);
  await repository.run(({commit}) =>
    commit([...sampleChanges(sample), ...rarer]),
  );
  const backup = assembleBackup(
    await repository.read(loadEverything),
    sample.settings,
    now,
  );
  writeFileSync(`${base}.json`, writeBackup(backup));
  await db.close();
}

freeze('fts4').then(() => freeze('fts5'));
