import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const folders = [];

afterAll(() => folders.forEach(folder => rmSync(folder, {recursive: true})));

/** The path for a database file that is removed after the tests. */
export function scratchFile() {
  folders.push(mkdtempSync(join(tmpdir(), 'planner-test-')));
  return join(folders.at(-1), 'planner.db');
}
