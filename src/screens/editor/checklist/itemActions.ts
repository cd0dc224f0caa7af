import {endsItem, moveItem, readItems} from '../../../domain/tasks/checklist';
import type {DraftItem} from '../../../domain/tasks/draft';
import type {Form} from '../form/createForm';

export interface Removed {
  item: DraftItem;
  index: number;
}

interface Effects {
  newId(): string;
  /** Told which row is to take the focus, or null for the "Add item" field. */
  onAdded(id: string | null): void;
  onRemoved(removed: Removed | null): void;
}

export type ItemActions = ReturnType<typeof itemActions>;

/**
 * What can be done to the checklist. Its fields take several lines, so that
 * Enter and a pasted list both arrive as line breaks, on every platform.
 */
export function itemActions(form: Form, {newId, onAdded, onRemoved}: Effects) {
  const list = () => form.get().state.draft.checklist;
  const indexOf = (id: string) => list().findIndex(item => item.id === id);
  const store = (checklist: DraftItem[], nextItem?: string) =>
    form.edit(state => ({
      ...state,
      draft: {...state.draft, checklist},
      nextItem: nextItem ?? state.nextItem,
    }));
  const replace = (id: string, make: (item: DraftItem) => DraftItem[]) =>
    store(list().flatMap(item => (item.id === id ? make(item) : item)));

  function split(item: DraftItem, text: string) {
    const lines = readItems(text, list().length - 1, newId);
    if (!lines) {
      // Too many lines wait in the last field, with their error.
      form.update({nextItem: `${form.get().state.nextItem}\n${text}`.trim()});
      return onAdded(null);
    }
    const [first, ...rest] = lines;
    const isLast = indexOf(item.id) === list().length - 1;
    const blank =
      first && rest.length === 0 && !isLast
        ? [{id: newId(), text: '', done: false}]
        : [];
    const added = [...rest, ...blank];
    replace(item.id, () =>
      first
        ? [
            {id: item.id, text: first.text, done: item.done || first.done},
            ...added,
          ]
        : [],
    );
    onAdded(added.at(-1)?.id ?? null);
  }

  return {
    toggle: (id: string) => replace(id, item => [{...item, done: !item.done}]),
    type: (item: DraftItem, text: string) =>
      endsItem(item.text, text)
        ? split(item, text)
        : replace(item.id, () => [{...item, text}]),
    typeNext(text: string) {
      const added =
        endsItem(form.get().state.nextItem, text) &&
        readItems(text, list().length, newId);
      return added ? store([...list(), ...added], '') : store(list(), text);
    },
    shift(id: string, places: number) {
      const from = indexOf(id);
      store(moveItem(list(), from, from + places));
    },
    remove(item: DraftItem) {
      onRemoved(item.text.trim() ? {item, index: indexOf(item.id)} : null);
      replace(item.id, () => []);
    },
    restore({item, index}: Removed) {
      onRemoved(null);
      store(moveItem([item, ...list()], 0, index));
    },
  };
}
