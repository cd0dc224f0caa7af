import {z} from 'zod';
import {FIRST_DATE} from '../../model/basics';
import {
  draftSchema,
  editorStateSchema,
  type EditorState,
  type TaskDraft,
} from '../../model/editorState';
import type {Fields} from '../../model/kind';
import {repeatOfVersion1} from '../../model/repeat';
import {blankDraft} from './draft';
import {openEditor} from './openEditor';

const VERSION = 2;
/** A new task's draft stands under this key, an edit's under the task's id. */
export const NEW_TASK = 'new';

export type Drafts = Map<string, EditorState>;

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});
const listSchema = z.array(z.tuple([z.string(), fieldsSchema]));
const storedSchema = z.union([
  z.object({version: z.int(), drafts: listSchema}),
  // Version 1 stored the bare list.
  listSchema.transform(drafts => ({version: 1, drafts})),
]);

/** The fields that their schema accepts, so one bad value loses no other. */
const soundFields = (schema: z.ZodObject, fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => schema.shape[name]?.safeParse(value).success,
    ),
  );

function readDraft(stored: unknown, version: number) {
  const fields = fieldsSchema.parse(stored);
  const draft: TaskDraft = {
    ...blankDraft(FIRST_DATE, 'fajr'),
    ...soundFields(draftSchema, fields),
  };
  return version === 1
    ? {...draft, repeat: repeatOfVersion1(fields.recurrence, draft.date)}
    : draft;
}

export const writeDrafts = (drafts: Drafts) =>
  JSON.stringify({version: VERSION, drafts: [...drafts]});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Reads the drafts of any version. Text that cannot be read as drafts at all
 * comes back as the notes of a new task, for the user to take what they need.
 */
export function readDrafts(text: string | null, newId: () => string): Drafts {
  const blank = () => openEditor(newId(), true, blankDraft(FIRST_DATE, 'fajr'));
  const stored = storedSchema.safeParse(parseJson(text || '[]')).data;
  if (!stored) {
    const state = blank();
    const draft = {...state.draft, notes: text ?? ''};
    return new Map([[NEW_TASK, {...state, draft}]]);
  }
  return new Map(
    stored.drafts.map(([key, fields]) => [
      key,
      {
        ...blank(),
        ...soundFields(editorStateSchema, fields),
        opened: readDraft(fields.opened, stored.version),
        draft: readDraft(fields.draft, stored.version),
      },
    ]),
  );
}
