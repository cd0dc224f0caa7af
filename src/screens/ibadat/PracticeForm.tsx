import {useRef, useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {DiscardSheet} from '../../components/sheets/DiscardSheet';
import {Labelled} from '../../components/forms/Labelled';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/layout/Screen';
import {TextField} from '../../components/forms/TextField';
import {WeekdayPicker} from '../../components/forms/WeekdayPicker';
import {differences} from '../../domain/fields';
import {USUAL_ROUTINE} from '../../domain/practices/list';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {NAME_LIMIT, nameSchema} from '../../model/project';
import {practiceRoutineSchema, type Practice} from '../../model/worship';
import {
  addPractice,
  changePractice,
  deletePractice,
  type PracticeDraft,
} from '../../store/practices/edit';
import {useStarters} from './Starters';
import {TimingFields} from './TimingFields';

interface PracticeFormProps {
  /** Undefined for a new one. */
  practice?: Practice;
  taken: Practice[];
}

export function PracticeForm({practice, taken}: PracticeFormProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const starters = useStarters(taken);
  const [newId] = useState(useServices().newId);
  const [opened] = useState<PracticeDraft>({
    name: practice?.name ?? '',
    ...practiceRoutineSchema.parse(practice ?? USUAL_ROUTINE),
  });
  const [draft, setDraft] = useState(opened);
  const [invalidOffset, setInvalidOffset] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const finished = useRef(false);
  const change = (fields: Partial<PracticeDraft>) =>
    setDraft({...draft, ...fields});

  const guard = useLeaveGuard(
    Object.keys(differences(opened, draft)).length > 0,
  );

  const {length} = draft.name.trim();
  const nameError =
    length > NAME_LIMIT
      ? t('common.tooLong', {limit: NAME_LIMIT, length})
      : tried && length === 0 && t('practiceForm.nameMissing');

  async function save() {
    setTried(true);
    const name = nameSchema.safeParse(draft.name).data;
    if (name && invalidOffset === null && !finished.current) {
      finished.current = true;
      finished.current = await dispatch(
        practice
          ? changePractice(practice.id, differences(opened, {...draft, name}))
          : addPractice(
              starters.find(each => each.draft.name === name)?.id ?? newId,
              {...draft, name},
            ),
      );
      if (finished.current) {
        guard.leave();
      }
    }
  }

  function remove(id: string) {
    guard.release();
    navigation.popTo('Home', undefined, {merge: true});
    dispatch(deletePractice(id));
  }

  return (
    <Screen
      title={t(practice ? 'practiceForm.editTitle' : 'practiceForm.newTitle')}
      footer={<Button label={t('common.save')} onPress={save} />}>
      <TextField
        label={t('practiceForm.name')}
        value={draft.name}
        error={nameError || null}
        returnKeyType="done"
        onChangeText={name => change({name})}
      />
      {!practice && starters.length > 0 && (
        <ChipRow scrolls label={t('ibadat.starters')}>
          {starters.map(starter => (
            <Chip
              key={starter.id}
              label={starter.draft.name}
              onPress={() => change(starter.draft)}
            />
          ))}
        </ChipRow>
      )}
      <TimingFields
        routine={draft}
        invalidOffset={invalidOffset}
        onInvalidOffset={setInvalidOffset}
        onChange={change}
      />
      <Labelled
        label={t('practiceForm.weekdays')}
        hint={practice && t('practiceForm.fromToday')}>
        <WeekdayPicker
          label={t('practiceForm.weekdays')}
          weekdays={draft.weekdays}
          onChange={weekdays => change({weekdays})}
        />
      </Labelled>
      {practice && (
        <>
          <ListRow
            title={t('practiceForm.active')}
            detail={t('practiceForm.activeDetail')}
            on={draft.active}
            onPress={() => change({active: !draft.active})}
          />
          <Button
            look="danger"
            label={t('common.delete')}
            onPress={() => setDeleting(true)}
          />
        </>
      )}
      {practice && deleting && (
        <ConfirmSheet
          danger
          title={t('practiceForm.deleteTitle', {name: practice.name})}
          text={t('practiceForm.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(practice.id)}
          onClose={() => setDeleting(false)}
        />
      )}
      {guard.asking && (
        <DiscardSheet onDiscard={guard.leave} onClose={guard.stay} />
      )}
    </Screen>
  );
}
