import {Chip, ChipRow} from '../../../components/forms/Chip';
import {Labelled} from '../../../components/forms/Labelled';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppSelector} from '../../../queries/useStore';
import {selectUserId} from '../../../store/selectors';
import {useMembers} from '../../../queries/members';
import {useField, type FieldProps} from '../form/useField';

/** Draws nothing for a private task, unless it still has an assignee. */
export function AssigneeField({form}: FieldProps) {
  const {t} = useTranslation();
  const me = useAppSelector(selectUserId);
  const projectId = useField(form, ({draft}) => draft.projectId);
  const assigneeId = useField(form, ({draft}) => draft.assigneeId);
  const members = useMembers(projectId) ?? [];

  if (members.length === 0 && assigneeId === null) {
    return null;
  }
  return (
    <Labelled label={t('sharing.assignee')}>
      <ChipRow label={t('sharing.assignee')}>
        <Chip
          label={t('sharing.nobody')}
          selected={assigneeId === null}
          onPress={() => form.change({assigneeId: null})}
        />
        {members.map(({userId, name}) => (
          <Chip
            key={userId}
            icon="account-outline"
            label={userId === me ? t('sharing.me', {name}) : name}
            selected={userId === assigneeId}
            onPress={() => form.change({assigneeId: userId})}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}
