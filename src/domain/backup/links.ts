import {type BackupData, type BackupEntry} from '../../model/backup';
import {perKind, REGISTRY, KINDS, type Kind} from '../../model/entities';
import type {ParentKind} from '../../model/kind';
import {isRule, parseOccurrenceId} from '../series/recurrence';

const keyOf = (kind: Kind, id: string) => `${kind}/${id}`;

function parentIdOf(parent: ParentKind, entry: Record<string, unknown>) {
  return entry[`${parent}Id`] as string | null;
}

export interface Orphan {
  kind: Kind;
  index: number;
  parent: ParentKind;
  parentKey: string;
}

/** The entries whose parent is not in the data, even as a tombstone. */
export function findOrphans(data: BackupData): Orphan[] {
  const idsOf = (kind: ParentKind) => new Set(data[kind].map(({id}) => id));
  const present = {
    project: idsOf('project'),
    task: idsOf('task'),
    practice: idsOf('practice'),
  };
  const orphans: Orphan[] = [];
  for (const kind of KINDS) {
    const parent = REGISTRY[kind].parent;
    data[kind].forEach((entry, index) => {
      const id = parent && parentIdOf(parent, entry);
      if (id && !present[parent].has(id)) {
        orphans.push({kind, index, parent, parentKey: keyOf(parent, id)});
      }
    });
  }
  return orphans;
}

/** The deleted occurrences that a rule would otherwise bring back. */
export function slotHolders(tasks: BackupEntry<'task'>[]) {
  const rules = tasks.filter(task => !task.deleted && isRule(task));
  const series = new Set(rules.map(rule => rule.seriesId ?? rule.id));
  return tasks.filter(
    ({id, deleted}) =>
      deleted && series.has(parseOccurrenceId(id)?.seriesId ?? ''),
  );
}

/**
 * What the user deleted stays out of a backup, unless it holds a slot or a
 * remaining entry belongs to it.
 */
export function withoutSpentTombstones(data: BackupData): BackupData {
  const needed = perKind(() => new Set<string | null>());
  slotHolders(data.task).forEach(({id}) => needed.task.add(id));
  const kept = perKind<BackupEntry[]>(() => []);
  for (const kind of [...KINDS].reverse()) {
    const parent = REGISTRY[kind].parent;
    for (const entry of data[kind]) {
      if (!entry.deleted || needed[kind].has(entry.id)) {
        kept[kind].push(entry);
        if (parent) {
          needed[parent].add(parentIdOf(parent, entry));
        }
      }
    }
  }
  return kept as BackupData;
}
