import {perKind} from '../../../model/entities';
import {entriesIn} from '../../../services/db/queries/backupQueries';
import {exportBackup} from '../exportBackup';
import {importBackup, prepareImport} from '../importBackup';

export async function textOf({write}) {
  let text = '';
  await write(async piece => (text += piece));
  return text;
}

export const exportText = async ({dispatch}) =>
  textOf(await dispatch(exportBackup()));

/** Hands a text over in pieces that end anywhere, as a file's do. */
export const inPieces =
  (text, length = 4093) =>
  async onText => {
    for (let at = 0; at < text.length; at += length) {
      await onText(text.slice(at, at + length));
    }
  };

export async function importText({dispatch}, text, pieceLength) {
  const {backup, problem} = await dispatch(
    prepareImport(inPieces(text, pieceLength)),
  );
  if (problem) {
    throw new Error(JSON.stringify(problem));
  }
  return dispatch(importBackup(backup));
}

/** Every stored row with its stamps. */
export async function loadEverything(read) {
  const data = perKind(() => []);
  for (const [kind, entries] of Object.entries(data)) {
    await entriesIn(read)(kind, async page => entries.push(...page));
  }
  return data;
}
