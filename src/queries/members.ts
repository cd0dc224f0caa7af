import {useLiveQuery} from './cache/useLiveQuery';

/** A shared project's members, the owner first; undefined while they load. */
export function useMembers(projectId: string | null) {
  const live = useLiveQuery(['members', projectId], ['member'], async read =>
    projectId === null
      ? []
      : read.select(
          'member',
          'WHERE projectId = ? AND deleted = 0 ORDER BY joinedAt',
          [projectId],
        ),
  );
  return live.current ? live.data : undefined;
}

/** The members of every shared project. */
export const useAllMembers = () =>
  useLiveQuery(['allMembers'], ['member'], read => read.all('member')).data;
