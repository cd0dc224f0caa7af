// Usage: npx tsx scripts/freeze-fixtures.ts
// Writes a backup, the settings, a draft and the device's and the server's
// databases in the present format, which all later releases must open. Run it
// once before a new format is released; the files of a released one never change.
import {appendFileSync, existsSync, readFileSync, writeFileSync} from 'node:fs';
import fc from 'fast-check';
import {openSqlite} from '../server/db/sqlite';
import {startTestServer} from '../server/testing/testServer';
import {writeBackup} from '../src/domain/backup/writeBackup';
import {generateSample} from '../src/domain/sample/generateSample';
import {readDrafts, writeDrafts} from '../src/domain/tasks/storedDrafts';
import {create} from '../src/model/change';
import {KINDS} from '../src/model/entities';
import {FORMAT_VERSION} from '../src/model/kind';
import {openNodeDatabase} from '../src/services/db/drivers/nodeDatabase';
import {openRepository} from '../src/services/db/engine/repository';
import {entriesIn} from '../src/services/db/queries/backupQueries';
import {storeSample} from '../src/services/db/storeSample';
import {encodeSettings} from '../src/services/storedSettings';
import {openDevice} from '../src/services/sync/testing/openDevice';
import {anyData} from '../src/store/backup/testing/arbitraries';

const now = Date.parse('2027-01-06T12:41:00+01:00');
const FOLDER = 'src/store/backup/fixtures';
const base = `${FOLDER}/v${FORMAT_VERSION}`;
const sample = generateSample({now, weeks: 2, tasks: 12});
const [generated] = fc.sample(anyData, {seed: 1, numRuns: 1});

/** The kinds that the sample lacks get rows that are made from their schemas. */
const rarer = KINDS.filter(kind => sample.rows[kind].length === 0).flatMap(
  kind => generated[kind].map(({stamps: _stamps, ...row}) => create(kind, row)),
);

async function freezeDatabase(fullText: 'fts4' | 'fts5') {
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

/** The draft is version 1's, as it is stored now. */
function freezeValues() {
  const first = JSON.parse(readFileSync(`${FOLDER}/v1.device.json`, 'utf8'));
  const storage = {
    settings: encodeSettings(sample.settings),
    drafts: writeDrafts(readDrafts(first.storage.drafts, () => 'draft')),
  };
  writeFileSync(`${base}.device.json`, JSON.stringify({storage}, null, 2));
}

/** The backup's planner, as the account owner@example.org has synced it. */
async function freezeServer() {
  const file = `server/db/fixtures/v${FORMAT_VERSION}.sqlite`;
  const options = {now: () => now};
  const server = await startTestServer({
    ...options,
    storage: await openSqlite(file),
  });
  const device = await openDevice(server, options);
  await storeSample(device.repository, sample);
  await device.write(...rarer);
  await device.signUp('owner', true);
  const failure = await device.sync();
  await server.close();
  if (failure) {
    throw new Error(`Sync failed: ${failure}`);
  }
}

async function main() {
  if (existsSync(`${base}.json`)) {
    throw new Error(`${base}.json exists`);
  }
  await freezeDatabase('fts4');
  await freezeDatabase('fts5');
  freezeValues();
  await freezeServer();
}

main();
