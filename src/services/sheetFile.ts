import type {SheetProblem} from '../domain/timetable/problems';
import {decodeText} from './device/textFile';

/** A workbook may carry pictures. Its text has a limit of its own. */
export const MAX_SHEET_BYTES = 10_000_000;

/** A timetable file as text: an .xlsx, which is a zip archive, or CSV. */
export async function sheetText(
  bytes: Uint8Array,
): Promise<string | SheetProblem> {
  if (String.fromCharCode(...bytes.subarray(0, 4)) !== 'PK\x03\x04') {
    return decodeText(bytes);
  }
  const {workbookText} = await import('../domain/timetable/workbook');
  return workbookText(bytes);
}
