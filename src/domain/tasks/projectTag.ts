import {foldText} from '../fold';

const OFFERED = 5;
/** No project's name is longer. */
const LONGEST_TAG = 61;

/** Where the "#name" that is being typed at the title's end starts, or -1. */
function tagStart(title: string): number {
  const at = title.lastIndexOf('#');
  const beginsWord = at === 0 || /\s/.test(title.charAt(at - 1));
  return beginsWord && title.length - at <= LONGEST_TAG ? at : -1;
}

/** The projects that have a word which begins like the tag being typed. */
export function projectsForTag<T extends {name: string}>(
  title: string,
  projects: readonly T[],
): T[] {
  const at = tagStart(title);
  const typed = at < 0 ? '' : foldText(title.slice(at + 1));
  return at < 0 || /\s$/.test(title)
    ? []
    : projects
        .filter(({name}) => ` ${foldText(name)}`.includes(` ${typed}`))
        .slice(0, OFFERED);
}

export const completeTag = (title: string, name: string) =>
  `${title.slice(0, tagStart(title))}#${name} `;
