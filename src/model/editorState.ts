import {z} from 'zod';
import {idSchema, instantSchema} from './basics';
import {taskSchema} from './task';

/** A task's fields while they are typed: texts may be empty or too long. */
export const draftSchema = taskSchema
  .pick({
    date: true,
    anchorPrayer: true,
    anchorMode: true,
    offsetMin: true,
    fixedTime: true,
    durationMin: true,
    priority: true,
    anchorPoint: true,
    later: true,
    canPrayDuring: true,
    reminderMin: true,
    repeat: true,
    untilDate: true,
    projectId: true,
    assigneeId: true,
  })
  .extend({
    title: z.string(),
    notes: z.string(),
    checklist: z.array(
      z.object({id: z.string(), text: z.string(), done: z.boolean()}),
    ),
  });
export type TaskDraft = z.infer<typeof draftSchema>;

/** All that the editor holds. It is stored as it changes, to survive a kill. */
export const editorStateSchema = z.object({
  id: idSchema,
  isNew: z.boolean(),
  /** When the title was last typed, which is what its "tomorrow" counts from. */
  typedAt: instantSchema.nullable(),
  opened: draftSchema,
  /** Its title is the typed text, short syntax included. */
  draft: draftSchema,
  /** Parts of the title that are not to be read as syntax. */
  ignored: z.array(z.string()),
  /** The lines of a title that was pasted as several. */
  pasted: z.array(z.string()),
  /** Whether the reminder is still the one that new appointments get. */
  remindsByDefault: z.boolean(),
  /** The text in the checklist's "Add item" field. */
  nextItem: z.string(),
  /** Typed numbers that are out of range. */
  invalid: z.object({
    offsetMin: z.string().nullable(),
    durationMin: z.string().nullable(),
  }),
});
export type EditorState = z.infer<typeof editorStateSchema>;
