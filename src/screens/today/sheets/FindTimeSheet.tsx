import {OptionRow} from '../../../components/forms/OptionRow';
import {Section} from '../../../components/layout/Section';
import {Sheet} from '../../../components/sheets/Sheet';
import type {
  DayLayout,
  LayoutInput,
  PlacedEvent,
  PlacedTask,
} from '../../../domain/schedule/dayLayout';
import {waysOut} from '../../../domain/schedule/waysOut';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Instant, Prayer} from '../../../model/basics';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../../queries/useStore';
import {selectNow} from '../../../store/selectors';
import {moveTasks} from '../../../store/tasks/move';
import {allowPrayingDuring} from '../../../store/tasks/prayDuring';
import {setPrayDuring} from '../../../store/workCalendar/prayDuring';

interface FindTimeSheetProps {
  prayer: Prayer;
  input: LayoutInput;
  layout: DayLayout;
  onClose(): void;
}

/** Each is laid out on opening, and more than a few would not help anyone. */
const MOST_OBSTACLES = 6;

/** The ways out for a prayer that has no time, by what is in its way. */
export function FindTimeSheet({
  prayer,
  input,
  layout,
  onClose,
}: FindTimeSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const now = useAppSelector(selectNow);
  const {window, slot} = layout.blocks[prayer];
  const name = usePrayerName()(window);
  const time = (instant: Instant) => format.time(instant, layout.day.timeZone);
  const choose = (act: () => void) => () => {
    onClose();
    act();
  };

  const shorter = (item: PlacedTask) =>
    waysOut(input, prayer, item, now).map(({kind, at, change, prayAt}) => (
      <OptionRow
        key={kind}
        icon={kind === 'endEarlier' ? 'clock-end' : 'clock-start'}
        label={t(`findTime.${kind}`, {time: time(at)})}
        detail={t('findTime.thenPray', {time: time(prayAt)})}
        onPress={choose(() =>
          dispatch(
            moveTasks([item.id], change, t('findTime.freed', {prayer: name})),
          ),
        )}
      />
    ));

  function prayDuring(item: PlacedTask | PlacedEvent, always: boolean) {
    const act = () =>
      item.kind === 'event'
        ? dispatch(setPrayDuring(item.event, true, always ? 'series' : 'one'))
        : dispatch(allowPrayingDuring(item.view, always));
    return (
      <OptionRow
        icon="mosque"
        label={t(always ? 'findTime.canPrayAlways' : 'findTime.canPray')}
        onPress={choose(act)}
      />
    );
  }

  return (
    <Sheet
      title={t('today.noTimeFor', {prayer: name})}
      subtitle={
        window.isJumuah
          ? t('findTime.cannotMove', {
              from: time(slot.start),
              to: time(slot.end),
            })
          : t('findTime.lasts', {
              from: time(window.adhan),
              to: time(window.lastsUntil),
            })
      }
      onClose={onClose}>
      {/* With no sitting known, the adhan is only a guess at its time. */}
      {window.isJumuah && layout.day.jumuah.length === 0 && (
        <OptionRow
          icon="clock-edit-outline"
          label={t('ownTimes.setJumuah')}
          onPress={choose(() => navigation.navigate('OwnTimes'))}
        />
      )}
      {slot.inTheWay.slice(0, MOST_OBSTACLES).map(item => (
        <Section
          key={item.id}
          title={`${item.title || t('workCalendar.untitled')}, ${time(item.start)}–${time(item.end)}`}>
          {item.kind === 'task' && shorter(item)}
          {prayDuring(item, false)}
          {(item.kind === 'task' ? item.view.task : item.event).seriesId !==
            null && prayDuring(item, true)}
        </Section>
      ))}
    </Sheet>
  );
}
