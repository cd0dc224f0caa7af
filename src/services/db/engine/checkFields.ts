import {instantSchema} from '../../../model/basics';
import {FIELD_SCHEMAS, type Kind} from '../../../model/entities';
import type {Fields} from '../../../model/kind';

/** A write that no import would accept. `code` names the kind and the field. */
class InvalidWriteError extends Error {
  name = 'InvalidWriteError';
  constructor(readonly code: string) {
    super(`Not a valid value for ${code}`);
  }
}

/** A write passes the same schemas as an import, so every export imports. */
export function checkFields(
  kind: Kind,
  row: Fields,
  fields: readonly string[],
  stamp: number,
) {
  const schemas = FIELD_SCHEMAS[kind];
  const invalid = instantSchema.safeParse(stamp).success
    ? fields.find(field => schemas[field]?.safeParse(row[field]).error)
    : 'stamps';
  if (invalid) {
    throw new InvalidWriteError(`${kind}.${invalid}`);
  }
}
