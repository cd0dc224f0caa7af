import {useState} from 'react';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {NameSheet} from '../../components/sheets/NameSheet';
import {PickerSheet} from '../../components/sheets/PickerSheet';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../queries/useStore';
import {dateSchema} from '../../model/basics';
import {milestoneSchema, type Milestone} from '../../model/project';
import {
  addMilestone,
  deleteMilestone,
  editMilestone,
} from '../../store/projects/milestones';
import {selectToday} from '../../store/selectors';

interface MilestoneSheetProps {
  projectId: string;
  /** The milestone to edit. Without one, the sheet makes a milestone. */
  milestone?: Milestone;
  onClose(): void;
}

export function MilestoneSheet({
  projectId,
  milestone,
  onClose,
}: MilestoneSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {newId} = useServices();
  const dayName = useDayName();
  const today = useAppSelector(selectToday);
  const [dueDate, setDueDate] = useState(milestone?.dueDate ?? null);
  const [picking, setPicking] = useState(false);
  const badDate = dueDate !== null && !dateSchema.safeParse(dueDate).success;

  async function save(title: string) {
    const saving = milestone
      ? editMilestone(milestone, {title, dueDate})
      : addMilestone({id: newId(), projectId, title, dueDate, done: false});
    return !badDate && (await dispatch(saving)) !== 'failed';
  }

  return (
    <NameSheet
      title={t(milestone ? 'milestones.edit' : 'milestones.new')}
      label={t('naming.name')}
      initial={milestone?.title}
      schema={milestoneSchema.shape.title}
      onSave={save}
      removal={
        milestone && {
          question: t('naming.deleteQuestion', {name: milestone.title}),
          onConfirm: () => dispatch(deleteMilestone(milestone)),
        }
      }
      onClose={onClose}>
      <Labelled
        label={t('milestones.dueDate')}
        error={badDate ? t('milestones.badDate') : null}>
        <ChipRow>
          <Chip
            icon="calendar"
            look={dueDate ? 'chosen' : 'neutral'}
            label={
              dueDate && !badDate ? dayName(dueDate) : t('milestones.pickDate')
            }
            onPress={() => setPicking(true)}
          />
          {dueDate !== null && (
            <Chip
              icon="close"
              label={t('milestones.noDate')}
              onPress={() => setDueDate(null)}
            />
          )}
        </ChipRow>
      </Labelled>
      {picking && (
        <PickerSheet
          mode="date"
          title={t('milestones.dueDate')}
          value={dueDate ?? today}
          onPick={setDueDate}
          onClose={() => setPicking(false)}
        />
      )}
    </NameSheet>
  );
}
