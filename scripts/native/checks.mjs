import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

/** Runs a check, which calls `expect(condition, complaint)` at least once. */
export function check(title, run) {
  const complaints = [];
  let count = 0;
  try {
    run((condition, complaint) => {
      count += 1;
      if (!condition) {
        complaints.push(complaint);
      }
    });
  } catch (error) {
    complaints.push(error.message);
  }
  if (count === 0) {
    complaints.push('found nothing to check');
  }
  console.log(`${complaints.length ? 'FAIL' : 'ok  '} ${title} (${count})`);
  for (const complaint of complaints) {
    console.log(`     ${complaint}`);
    process.exitCode = 1;
  }
}

/** The files under a folder that git does not ignore. */
export function filesIn(folder, ending = /$/) {
  const options = ['--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, folder], {
    encoding: 'utf8',
  })
    .split('\n')
    .filter(path => ending.test(path) && existsSync(path));
}

export const read = path => readFileSync(path, 'utf8');

/** The first group of each match. */
export const matches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export function parseXml(path) {
  try {
    const parser = new DOMParser({onError: onWarningStopParsing});
    return parser.parseFromString(read(path), 'text/xml');
  } catch (error) {
    throw new Error(`${path}: ${error.message}`);
  }
}

export const elements = (document, tag) => [
  ...document.getElementsByTagName(tag),
];
