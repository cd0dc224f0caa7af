import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {useAppSelector} from '../../queries/useStore';
import {selectUserId} from '../../store/selectors';
import {useMembers} from '../../queries/members';

interface AssigneeFieldProps {
  projectId: string | null;
  assigneeId: string | null;
  onChange(assigneeId: string | null): void;
}

/** Draws nothing for a private task, unless it still has an assignee. */
export function AssigneeField({
  projectId,
  assigneeId,
  onChange,
}: AssigneeFieldProps) {
  const {t} = useTranslation();
  const me = useAppSelector(selectUserId);
  const members = useMembers(projectId) ?? [];

  // An assignee belongs to the project in which they were chosen.
  const chosenIn = useRef(projectId);
  useEffect(() => {
    if (chosenIn.current !== projectId && assigneeId !== null) {
      onChange(null);
    }
    chosenIn.current = projectId;
  }, [projectId, assigneeId, onChange]);

  if (members.length === 0 && assigneeId === null) {
    return null;
  }
  return (
    <Labelled label={t('sharing.assignee')}>
      <ChipRow label={t('sharing.assignee')}>
        <Chip
          label={t('sharing.nobody')}
          selected={assigneeId === null}
          onPress={() => onChange(null)}
        />
        {members.map(({userId, name}) => (
          <Chip
            key={userId}
            icon="account-outline"
            label={userId === me ? t('sharing.me', {name}) : name}
            selected={userId === assigneeId}
            onPress={() => onChange(userId)}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}
