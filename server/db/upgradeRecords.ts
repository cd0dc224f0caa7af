import {sql} from 'kysely';
import {erased} from '../../src/domain/merge';
import {FORMAT_VERSION} from '../../src/model/kind';
import {upgradeRow} from '../../src/model/upgradeRow';
import type {Db, Tables} from './tables';

const PAGE = 500;

function upgraded({kind, data}: Tables['record'], version: number): string {
  const entry = JSON.parse(data);
  return entry.row
    ? JSON.stringify(erased(kind, upgradeRow(kind, entry, version)))
    : data;
}

async function upgradeAll(trx: Db, version: number) {
  let page: Tables['record'][] = [];
  do {
    const {key = '', spaceId = ''} = page.at(-1) ?? {};
    page = await trx
      .selectFrom('record')
      .selectAll()
      .where(sql<boolean>`(key, "spaceId") > (${key}, ${spaceId})`)
      .orderBy('key')
      .orderBy('spaceId')
      .limit(PAGE)
      .execute();
    if (page.length > 0) {
      await trx
        .insertInto('record')
        .values(page.map(each => ({...each, data: upgraded(each, version)})))
        .onConflict(conflict =>
          conflict
            .columns(['key', 'spaceId'])
            .doUpdateSet({data: sql`excluded.data`}),
        )
        .execute();
    }
  } while (page.length === PAGE);
  await sql`update space set size = (select coalesce(sum(length(data)), 0)
    from record where "spaceId" = space.id)`.execute(trx);
}

/**
 * Brings the synced rows to the present format in one transaction, so a kill
 * leaves them as they were.
 */
export const upgradeRecords = (db: Db) =>
  db.transaction().execute(async trx => {
    // Writing the row locks it, so instances that start together take turns.
    const {version} = await trx
      .updateTable('format')
      .set({version: sql`version`})
      .returning('version')
      .executeTakeFirstOrThrow();
    if (version > FORMAT_VERSION) {
      throw new Error(`The database has format ${version}; update the server`);
    }
    if (version < FORMAT_VERSION) {
      await upgradeAll(trx, version);
      await trx.updateTable('format').set({version: FORMAT_VERSION}).execute();
    }
  });
