import {foldText} from '../../fold';
import type {QuickEntryContext} from '../types';

/** How far past a `#` a name is looked for. */
const TAG_REACH = 120;

const keyOf = (name: string) => foldText(name).replace(/ /g, '');

/**
 * Returns a function that reads the project at a `#`: the longest run of words
 * that spells a project's name, in any case, with or without its spaces.
 */
export function projectReader(projects: QuickEntryContext['projects']) {
  let keyed: {id: string; name: string; key: string}[] | undefined;
  return (text: string, hash: number) => {
    keyed ??= projects.map(({id, name}) => ({
      id,
      name: name.trim().toLowerCase(),
      key: keyOf(name),
    }));
    const rest = text.slice(hash + 1, hash + TAG_REACH);
    const words = /\S+/g;
    let found: {projectId: string; end: number} | undefined;
    let open = /^\S/.test(rest) ? keyed : [];
    for (let word; open.length > 0 && (word = words.exec(rest));) {
      const whole = rest.slice(0, word.index + word[0].length);
      const bare = whole.replace(/[,.;:!?)\]]+$/, '');
      const key = keyOf(bare);
      open = open.filter(project => project.key.startsWith(key));
      const exact = (tag: string) =>
        open.find(project => project.name === tag.toLowerCase());
      const asTyped = exact(whole);
      const project =
        asTyped ??
        exact(bare) ??
        (keyOf(word[0]) ? open.find(other => other.key === key) : undefined);
      if (project) {
        const {length} = asTyped ? whole : bare;
        found = {projectId: project.id, end: hash + 1 + length};
      }
    }
    return found;
  };
}
