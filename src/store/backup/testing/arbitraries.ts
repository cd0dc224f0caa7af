import fc from 'fast-check';
import {z} from 'zod';
import {perKind, REGISTRY, KINDS} from '../../../model/entities';
import {settingsSchema} from '../../../model/settings';

const dates = fc
  .date({min: new Date(0), max: new Date('2199-12-31'), noInvalidDate: true})
  .map(date => date.toISOString().slice(0, 10));
/** Few, so that rows refer to present, deleted and absent parents alike. */
const ids = fc.constantFrom('a', 'b', 'c', 'a@2027-01-06');

function valuesOf(schema, key = '') {
  const {type, minimum: min, maximum: max} = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) {
    return fc.oneof(...choices.map(each => valuesOf(each, key)));
  }
  if ('const' in schema) {
    return fc.constant(schema.const);
  }
  if (schema.enum || type === 'null' || type === 'boolean') {
    const fixed = type === 'null' ? [null] : [true, false];
    return fc.constantFrom(...(schema.enum ?? fixed));
  }
  if (Array.isArray(type)) {
    return fc.oneof(
      ...type.map(each => valuesOf({...schema, type: each}, key)),
    );
  }
  if (type === 'object' && !schema.properties) {
    const names = schema.propertyNames?.enum ?? ['a', 'b'];
    const fields = names.map(name => [
      name,
      valuesOf(schema.additionalProperties, name),
    ]);
    return fc.record(Object.fromEntries(fields), {
      noNullPrototype: true,
      requiredKeys: schema.required ?? [],
    });
  }
  if (type === 'object') {
    const fields = Object.entries(schema.properties);
    return fc.record(
      Object.fromEntries(
        fields.map(([name, each]) => [name, valuesOf(each, name)]),
      ),
      {noNullPrototype: true},
    );
  }
  if (type === 'array') {
    return fc.array(valuesOf(schema.items), {
      minLength: schema.minItems,
      maxLength: 3,
    });
  }
  if (type === 'integer' || type === 'number') {
    // Adding zero turns −0 into 0, as JSON does.
    return type === 'integer'
      ? fc.integer({min, max})
      : fc.double({min, max, noNaN: true}).map(value => value + 0);
  }
  if (/^id$|Id$/.test(key)) {
    return ids;
  }
  if (key === 'timeZone') {
    return fc.constantFrom('Europe/Berlin', 'Pacific/Auckland');
  }
  if (schema.pattern) {
    return schema.format === 'date'
      ? dates
      : fc.stringMatching(new RegExp(schema.pattern));
  }
  return fc
    .string({
      unit: fc.oneof(
        fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
        fc.constantFrom('"', '\\', '\n', '\ufffd'),
      ),
    })
    .map(text => `x${text}x`);
}

/** Any value of a schema, so that a new field is covered without more code. */
const anyOf = schema => valuesOf(z.toJSONSchema(schema));

export const anySettings = anyOf(settingsSchema);

const stamp = fc.integer({min: 0, max: Date.UTC(2100, 0)});

/** Rows of every kind, with their stamps. Only parents are ever deleted. */
export const anyData = fc.record(
  perKind(kind =>
    fc.uniqueArray(
      fc
        .tuple(anyOf(REGISTRY[kind].schema), fc.boolean(), stamp, stamp)
        .map(([row, deleted, all, own]) => ({
          ...row,
          deleted:
            deleted && KINDS.some(child => REGISTRY[child].parent === kind),
          stamps: {'*': all, deleted: own},
        })),
      {minLength: 1, maxLength: 3, selector: row => row.id},
    ),
  ),
);
