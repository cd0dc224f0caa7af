import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {dropIndex, moveItem, readItems} from '../../../domain/tasks/checklist';
import type {DraftItem} from '../../../domain/tasks/draft';
import {useServices} from '../../../queries/useStore';
import {TOUCH} from '../../../theme';
import type {EditorActions} from '../useEditorState';

export type ItemActions = ReturnType<typeof useChecklist>['actions'];

const hasLineBreak = (text: string) => /[\r\n]/.test(text);

/**
 * The checklist's behaviour. Its fields take several lines, so that Enter and a
 * pasted list both arrive as line breaks, on every platform.
 */
export function useChecklist(
  items: DraftItem[],
  update: EditorActions['update'],
) {
  const {newId} = useServices();
  const [activeId, setActiveId] = useState<string | null>(null);
  const [addedId, setAddedId] = useState<string | null>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const [removed, setRemoved] = useState<{
    item: DraftItem;
    index: number;
  } | null>(null);
  const nextInput = useRef<TextInput>(null);
  const latest = useRef(items);
  latest.current = items;

  const [actions] = useState(() => {
    const heights = new Map<string, number>();
    const indexOf = (id: string) =>
      latest.current.findIndex(item => item.id === id);
    const edit = (
      change: (list: DraftItem[]) => DraftItem[],
      nextItem?: string,
    ) =>
      update(last => ({
        draft: {...last.draft, checklist: change(last.draft.checklist)},
        nextItem: nextItem ?? last.nextItem,
      }));
    const replace = (id: string, make: (item: DraftItem) => DraftItem[]) =>
      edit(list => list.flatMap(item => (item.id === id ? make(item) : item)));

    function split(id: string, text: string) {
      const [first, ...rest] = readItems(
        text,
        latest.current.length - 1,
        newId,
      ) ?? [{text: text.replace(/[\r\n]+/g, ' ')}];
      const isLast = indexOf(id) === latest.current.length - 1;
      const blank =
        first && rest.length === 0 && !isLast
          ? [{id: newId(), text: '', done: false}]
          : [];
      const added = [...(rest as DraftItem[]), ...blank];
      replace(id, item =>
        first ? [{...item, text: first.text}, ...added] : [],
      );
      setAddedId(added.at(-1)?.id ?? null);
      if (added.length === 0) {
        nextInput.current?.focus();
      }
    }

    return {
      focus: setActiveId,
      openMenu: setMenuFor,
      measure: (id: string, height: number) => heights.set(id, height),
      toggle: (id: string) =>
        replace(id, item => [{...item, done: !item.done}]),
      type: (id: string, text: string) =>
        hasLineBreak(text)
          ? split(id, text)
          : replace(id, item => [{...item, text}]),
      /** Too many lines stay in the field, with an error under it. */
      typeNext(text: string) {
        const added =
          hasLineBreak(text) && readItems(text, latest.current.length, newId);
        return added
          ? edit(list => [...list, ...added], '')
          : update(() => ({nextItem: text}));
      },
      shift(id: string, places: number) {
        const from = indexOf(id);
        edit(list => moveItem(list, from, from + places));
      },
      drop(id: string, distance: number) {
        const from = indexOf(id);
        const sizes = latest.current.map(item => heights.get(item.id) ?? TOUCH);
        edit(list => moveItem(list, from, dropIndex(sizes, from, distance)));
      },
      remove(id: string) {
        const index = indexOf(id);
        const item = latest.current[index];
        setRemoved(item?.text.trim() ? {item, index} : null);
        replace(id, () => []);
      },
      restore({item, index}: {item: DraftItem; index: number}) {
        setRemoved(null);
        edit(list => moveItem([item, ...list], 0, index));
      },
    };
  });

  return {actions, activeId, addedId, menuFor, removed, nextInput};
}
