import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {TextField} from '../../components/forms/TextField';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {readCalendarAddress} from '../../domain/workCalendar/address';
import {MAX_CALENDAR_BYTES} from '../../domain/workCalendar/problems';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch} from '../../queries/useStore';
import {useWorkCalendar} from '../../queries/workCalendar';
import {pickTextFile} from '../../services/device/files';
import {reportError} from '../../services/errorLog';
import {
  importCalendar,
  refreshCalendar,
  removeCalendar,
  subscribeToCalendar,
  type CalendarOutcome,
} from '../../store/workCalendar/calendar';
import {saveFailed} from '../../store/write';
import {CalendarCard} from './CalendarCard';
import {OutcomeBanners} from './OutcomeBanners';

type Job = 'file' | 'subscribe' | 'refresh' | 'remove';

export function WorkCalendarScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const live = useWorkCalendar();
  const calendar = live.data;
  const [typed, setTyped] = useState('');
  const [invalid, setInvalid] = useState(false);
  const [busy, setBusy] = useState<Job>();
  const [last, setLast] = useState<{job: Job; outcome: CalendarOutcome}>();
  const [removing, setRemoving] = useState(false);

  async function run(job: Job, work: () => Promise<CalendarOutcome | void>) {
    setBusy(job);
    setLast(undefined);
    const outcome = await work().catch(error => {
      reportError('work calendar', error);
      dispatch(saveFailed());
    });
    setLast(outcome ? {job, outcome} : undefined);
    setBusy(undefined);
  }

  async function importFile(): Promise<CalendarOutcome | void> {
    const file = await pickTextFile(MAX_CALENDAR_BYTES);
    if (file === 'tooLarge') {
      return {failure: file};
    }
    if (file !== 'cancelled') {
      return dispatch(importCalendar(file.name, file.text));
    }
  }

  function subscribe() {
    const address = readCalendarAddress(typed);
    setInvalid(!address);
    if (address && !busy) {
      run('subscribe', async () => {
        const outcome = await dispatch(subscribeToCalendar(address));
        if ('count' in outcome) {
          setTyped('');
        }
        return outcome;
      });
    }
  }

  /** The card tells of a failure. */
  async function refresh() {
    const outcome = await dispatch(refreshCalendar());
    return outcome && 'count' in outcome ? outcome : undefined;
  }

  const state = (job: Job) => ({busy: busy === job, disabled: !!busy});
  const outcomeOf = (job: Job) =>
    last?.job === job && <OutcomeBanners outcome={last.outcome} />;

  return (
    <Screen title={t('workCalendar.title')}>
      <Pending live={live} />
      {calendar ? (
        <CalendarCard calendar={calendar} />
      ) : (
        <AppText>{t('workCalendar.intro')}</AppText>
      )}
      {calendar?.subscribed && (
        <Button
          {...state('refresh')}
          icon="refresh"
          label={t('workCalendar.refresh')}
          onPress={() => run('refresh', refresh)}
        />
      )}
      {outcomeOf('refresh')}
      <Button
        {...state('file')}
        look="outlined"
        icon="calendar-import"
        label={t(
          calendar ? 'workCalendar.replaceByFile' : 'workCalendar.importFile',
        )}
        onPress={() => run('file', importFile)}
      />
      {outcomeOf('file')}
      <TextField
        label={t('workCalendar.address')}
        hint={t('workCalendar.addressHint')}
        error={invalid ? t('workCalendar.badAddress') : null}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={subscribe}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={2000}
      />
      <Button
        {...state('subscribe')}
        look="outlined"
        icon="link-variant"
        label={t(
          calendar ? 'workCalendar.replaceByAddress' : 'workCalendar.subscribe',
        )}
        onPress={subscribe}
      />
      {outcomeOf('subscribe')}
      {calendar && (
        <Button
          {...state('remove')}
          look="danger"
          label={t('workCalendar.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && calendar && (
        <ConfirmSheet
          danger
          title={t('workCalendar.remove')}
          text={t('workCalendar.removeText')}
          confirmLabel={t('mosque.remove')}
          onConfirm={() =>
            run('remove', () => dispatch(removeCalendar(calendar)))
          }
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}
