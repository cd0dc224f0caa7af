import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {PlanRow} from '../../components/lists/PlanRow';
import type {
  CalendarBlock,
  PrayerLine,
} from '../../domain/calendar/calendarDays';
import type {TaskView} from '../../domain/series/recurrence';
import {usePrayerName, usePrayerNameOn} from '../../hooks/usePrayerName';
import {useClashWords, useTaskRows} from '../../hooks/useTaskRows';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import {radius, space, themedStyles} from '../../theme';

export type AgendaEntry = {key: string} & (
  | {type: 'prayer'; line: PrayerLine; timeZone: string}
  | {type: 'block'; block: CalendarBlock; timeZone: string}
  | {type: 'allDay'; title: string}
  | {type: 'noRoom'; view: TaskView}
);

function PrayerRow({
  line: {window, slot},
  timeZone,
}: {
  line: PrayerLine;
  timeZone: string;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const prayer = usePrayerName()(window);
  const noTime = slot.state === 'noTime';
  const words = [
    `${prayer} ${format.time(window.adhan, timeZone)}`,
    noTime && t('today.noTimeFor', {prayer}),
    slot.state === 'moved' &&
      t('calendar.prayAt', {time: format.time(slot.start, timeZone)}),
  ];
  return (
    <View style={styles.prayer}>
      <AppText
        variant="smallStrong"
        tone={noTime ? 'error' : 'primary'}
        style={styles.words}>
        {words.filter(Boolean).join(' · ')}
      </AppText>
      <View style={[styles.line, noTime && styles.noTime]} />
    </View>
  );
}

function EventRow({
  title,
  detail,
  warning,
}: {
  title: string;
  detail: string;
  warning?: string;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.event}>
      <AppText variant="strong" tone="heading" numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="small" tone="label">
        {detail} · {t('today.workCalendar')}
      </AppText>
      {warning ? (
        <AppText variant="captionStrong" tone="error">
          {warning}
        </AppText>
      ) : null}
    </View>
  );
}

export function AgendaRow({entry}: {entry: AgendaEntry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const taskRow = useTaskRows();
  const clashWords = useClashWords();
  const nameOn = usePrayerNameOn();
  if (entry.type === 'prayer') {
    return <PrayerRow line={entry.line} timeZone={entry.timeZone} />;
  }
  if (entry.type === 'allDay') {
    return <EventRow title={entry.title} detail={t('today.allDay')} />;
  }
  if (entry.type === 'noRoom') {
    const {view} = entry;
    return (
      <PlanRow
        {...taskRow(view, nameOn(view.task.date, view.task.anchorPrayer))}
        warning={t('today.noRoom')}
      />
    );
  }
  const {item, continued} = entry.block;
  const [time, endTime] = [item.start, item.end].map(at =>
    format.time(at, entry.timeZone),
  );
  const since = continued ? t('calendar.continued') : undefined;
  const grave = item.noTimeFor.length > 0;
  const [warning] = clashWords(item);
  return item.kind === 'event' ? (
    <EventRow
      title={item.title}
      detail={[`${time}–${endTime}`, since].filter(Boolean).join(' · ')}
      warning={grave ? warning : undefined}
    />
  ) : (
    <PlanRow
      {...taskRow(item.view, since)}
      {...{time, endTime, warning, grave}}
      appointment={item.view.task.anchorMode === 'fixed'}
    />
  );
}

const useStyles = themedStyles(color => ({
  prayer: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  words: {flexShrink: 1},
  line: {flex: 1, height: 1, backgroundColor: color.accent},
  noTime: {backgroundColor: color.error},
  event: {
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.appointment,
  },
}));
