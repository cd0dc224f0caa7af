import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Section} from '../../components/layout/Section';
import type {TitledEntry} from '../../queries/time';
import {TaskLine} from './TaskLine';
import type {Span} from '../../domain/schedule/spans';
import {isForgotten, minutesWithin} from '../../domain/tracking/entries';
import {useDayName} from '../../hooks/useDayName';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectZoneAt} from '../../store/selectors';
import type {Instant, IsoDate} from '../../model/basics';

interface DayEntriesProps {
  date: IsoDate;
  span: Span;
  /** The week's. One that runs past Fajr stands in both days, with each part. */
  entries: readonly TitledEntry[];
  now: Instant;
  colorOf(projectId: string | null): string | undefined;
  onOpen(entry: TitledEntry): void;
}

export function DayEntries({
  date,
  span,
  entries,
  now,
  colorOf,
  onOpen,
}: DayEntriesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const zoneAt = useAppSelector(selectZoneAt);
  const timeOf = (instant: number) => format.time(instant, zoneAt(instant));
  const dayName = useDayName();
  const minutesOf = (some: TitledEntry[]) => minutesWithin(some, span, now);
  const own = entries.filter(
    entry =>
      minutesOf([entry]) > 0 ||
      (entry.start >= span.start && entry.start < span.end),
  );
  if (own.length === 0) {
    return null;
  }

  const endOf = (entry: TitledEntry) =>
    entry.end === null
      ? t(isForgotten(entry, now) ? 'time.endMissing' : 'time.running')
      : timeOf(entry.end);
  return (
    <Section
      title={dayName(date)}
      action={
        <AppText variant="label" tone="muted">
          {format.duration(minutesOf(own))}
        </AppText>
      }>
      <View>
        {own.map(entry => (
          <TaskLine
            key={entry.id}
            title={entry.title}
            detail={t('insights.between', {
              from: timeOf(entry.start),
              to: endOf(entry),
            })}
            figure={format.duration(minutesOf([entry]))}
            color={colorOf(entry.projectId)}
            onPress={() => onOpen(entry)}
          />
        ))}
      </View>
    </Section>
  );
}
