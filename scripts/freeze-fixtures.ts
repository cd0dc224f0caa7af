// Usage: npx tsx scripts/freeze-fixtures.ts
// Writes the backup and the databases of the present format, which all later
// releases must open. Run it once before a new format is released; the files of
// a released one never change.
import {appendFileSync, existsSync} from 'node:fs';
import fc from 'fast-check';
import {writeBackup} from '../src/domain/backup/writeBackup';
import {generateSample} from '../src/domain/sample/generateSample';
import {create} from '../src/model/change';
import {KINDS} from '../src/model/entities';
import {FORMAT_VERSION} from '../src/model/kind';
import {openNodeDatabase} from '../src/services/db/drivers/nodeDatabase';
import {openRepository} from '../src/services/db/engine/repository';
import {entriesIn} from '../src/services/db/queries/backupQueries';
import {storeSample} from '../src/services/db/storeSample';
import {anyData} from '../src/store/backup/testing/arbitraries';

const now = Date.parse('2027-01-06T12:41:00+01:00');
const base = `src/store/backup/fixtures/v${FORMAT_VERSION}`;
const sample = generateSample({now, weeks: 2, tasks: 12});
const [generated] = fc.sample(anyData, {seed: 1, numRuns: 1});

/** The kinds that the sample lacks get rows that are made from their schemas. */
const rarer = KINDS.filter(kind => sample.rows[kind].length === 0).flatMap(
  kind => generated[kind].map(({stamps: _stamps, ...row}) => create(kind, row)),
);

async function freeze(fullText: 'fts4' | 'fts5') {
  const db = openNodeDatabase(`${base}.${fullText}.sqlite`, fullText);
  await db.batch([['PRAGMA page_size = 1024']]);
  const repository = await openRepository(db, () => now);
  await storeSample(repository, sample);
  await repository.run(({commit}) => commit(rarer));
  if (!existsSync(`${base}.json`)) {
    const head = {settings: sample.settings, exportedAt: now};
    await repository.read(read =>
      writeBackup(head, entriesIn(read), async text =>
        appendFileSync(`${base}.json`, text),
      ),
    );
  }
  await db.close();
}

if (existsSync(`${base}.json`)) {
  throw new Error(`${base}.json exists`);
}
freeze('fts4').then(() => freeze('fts5'));
