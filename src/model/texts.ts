import {FIELD_SCHEMAS, perKind, type Kind} from './entities';
import type {Fields} from './kind';

/** Fields that grow piece by piece. A merge keeps both of two unseen versions. */
export const MERGED_FIELDS: Partial<Record<Kind, string[]>> = {
  task: ['notes'],
  dayReview: ['grateful', 'plan'],
  practice: ['pastRoutines'],
};

/** Stands in for an erased text that may not be empty. */
export const ERASED = '–';

/**
 * Each kind's free texts, with what the server keeps of them in a deleted row.
 * They are read off the schemas, so that a new text field cannot be forgotten.
 */
export const BLANK_TEXTS = perKind((kind): Fields => {
  const blanks = Object.entries(FIELD_SCHEMAS[kind]).flatMap(
    ([field, schema]) => {
      const takes = (value: unknown) => schema.safeParse(value).success;
      const isText = !/^id$|(Id|By)$/.test(field) && takes(ERASED);
      return isText ? [[field, [null, '', ERASED].find(takes)]] : [];
    },
  );
  return Object.fromEntries(blanks);
});
