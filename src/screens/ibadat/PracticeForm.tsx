import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Labelled} from '../../components/forms/Labelled';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Stepper} from '../../components/forms/Stepper';
import {TextField} from '../../components/forms/TextField';
import {differences, pick} from '../../domain/fields';
import {MINUTE} from '../../domain/time/dates';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
  useServices,
} from '../../queries/useStore';
import {NAME_LIMIT, nameSchema} from '../../model/project';
import {TASK_LIMITS} from '../../model/task';
import type {Practice} from '../../model/worship';
import {
  addPractice,
  changePractice,
  deletePractice,
  type PracticeDraft,
} from '../../store/practices/edit';
import {selectAlmanac, selectToday} from '../../store/selectors';
import {AnchorChoice} from './AnchorChoice';
import {useStarters} from './Starters';

interface PracticeFormProps {
  /** Undefined for a new one. */
  practice?: Practice;
  taken: Practice[];
}

const BLANK: PracticeDraft = {
  name: '',
  anchorPrayer: 'fajr',
  offsetMin: 30,
  active: true,
};

export function PracticeForm({practice, taken}: PracticeFormProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const starters = useStarters(taken);
  const today = useAppSelector(selectToday);
  const day = useAppSelector(selectAlmanac)?.(today) ?? null;
  const [newId] = useState(useServices().newId);
  const [opened] = useState(
    pick(practice ?? BLANK, ['name', 'anchorPrayer', 'offsetMin', 'active']),
  );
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
          : addPractice(newId, {...draft, name}),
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

  const start =
    day &&
    format.time(
      day.windows[draft.anchorPrayer].adhan + draft.offsetMin * MINUTE,
    );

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
              key={starter.name}
              label={starter.name}
              onPress={() => change(starter)}
            />
          ))}
        </ChipRow>
      )}
      <AnchorChoice
        day={day}
        value={draft.anchorPrayer}
        onChange={anchorPrayer => change({anchorPrayer})}
      />
      <Labelled hint={start ? t('practiceForm.startsAt', {time: start}) : ''}>
        <Stepper
          label={t('practiceForm.offset', {
            prayer: t(`prayer.${draft.anchorPrayer}`),
          })}
          value={draft.offsetMin}
          min={0}
          max={TASK_LIMITS.offsetMin}
          step={5}
          display={format.duration}
          invalidText={invalidOffset}
          onInvalid={setInvalidOffset}
          onChange={offsetMin => change({offsetMin})}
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
        <ConfirmSheet
          danger
          title={t('practiceForm.discardTitle')}
          confirmLabel={t('practiceForm.discard')}
          cancelLabel={t('practiceForm.keepEditing')}
          onConfirm={guard.leave}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
