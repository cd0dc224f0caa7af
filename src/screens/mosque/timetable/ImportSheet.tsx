import {useDeferredValue, useState} from 'react';
import {AppText} from '../../../components/basics/AppText';
import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {Labelled} from '../../../components/forms/Labelled';
import {Segmented} from '../../../components/forms/Segmented';
import {Sheet} from '../../../components/sheets/Sheet';
import type {
  Column,
  Draft,
  Site,
  TimeKind,
} from '../../../domain/timetable/cells';
import {readSheet} from '../../../domain/timetable/readTimetable';
import {isOfConcern} from '../../../domain/timetable/sheetConcerns';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {MADHABS} from '../../../model/settings';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {ColumnProposal} from './ColumnProposal';
import {KindChoice} from './KindChoice';
import {MonthArrows} from './MonthArrows';
import {ProblemList} from './ProblemList';
import {SheetSource, type Source} from './SheetSource';

interface ImportSheetProps {
  site: Site;
  /** What a sheet is first taken to be for, if it does not say. */
  month: string;
  /** The table that the sheet goes into. */
  table: {isOwn: boolean; since: IsoDate; draft: Draft};
  onImport(cells: Draft, kind: TimeKind): void;
  onClose(): void;
}

export function ImportSheet({
  site: {lat, lng, timeZone},
  month: openMonth,
  table,
  onImport,
  onClose,
}: ImportSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const ownMadhab = useAppSelector(state => state.settings.asrMadhab);
  const [source, setSource] = useState<Source>({text: ''});
  const [month, setMonth] = useState(openMonth);
  const [asrMadhab, setAsrMadhab] = useState(ownMadhab);
  const [plainKind, setPlainKind] = useState<TimeKind>('adhan');
  const [columns, setColumns] = useState<(Column | null)[]>();
  const {text, name} = useDeferredValue(source);
  const reading =
    text.trim() || name
      ? readSheet(text, {
          lat,
          lng,
          timeZone,
          month,
          asrMadhab,
          plainKind,
          columns,
        })
      : undefined;

  const dates = Object.keys(reading?.draft ?? {}).sort();
  const count = dates.filter(date => date >= table.since).length;
  const [first, last] = [dates[0], dates.at(-1)].map(
    date => date && format.date(date, 'year'),
  );
  const problems = reading?.problems.filter(problem =>
    isOfConcern(problem, reading.draft, table),
  );
  const take = t(table.isOwn ? 'ownTimes.takeDays' : 'timetable.takeDays', {
    count,
  });

  const footer = reading && count > 0 && (
    <Button
      label={reading.proposal ? t('timetable.confirmColumns', {take}) : take}
      onPress={() => {
        onClose();
        onImport(reading.draft, plainKind);
      }}
    />
  );

  return (
    <Sheet title={t('timetable.import')} footer={footer} onClose={onClose}>
      <SheetSource
        source={source}
        onChange={next => {
          setSource(next);
          setColumns(undefined);
        }}
      />
      {first ? (
        <AppText variant="strong" tone="heading">
          {t('timetable.range', {count: dates.length, first, last})}
        </AppText>
      ) : null}
      {first && !reading?.namesYear ? (
        <Labelled label={t('timetable.whichMonth')}>
          <MonthArrows month={month} onChange={setMonth} />
        </Labelled>
      ) : null}
      {reading?.proposal && (
        <ColumnProposal proposal={reading.proposal} onChange={setColumns} />
      )}
      {first && reading?.hasPlainColumns && !columns ? (
        <Labelled label={t('timetable.plainKind')}>
          <KindChoice
            label={t('timetable.plainKind')}
            value={plainKind}
            onChange={setPlainKind}
          />
        </Labelled>
      ) : null}
      {reading?.hasBothAsrs && (
        <Labelled label={t('timetable.whichAsr')}>
          <Segmented
            label={t('timetable.whichAsr')}
            options={MADHABS.map(value => ({
              value,
              label: t(`setup.madhabs.${value}`),
            }))}
            value={asrMadhab}
            onChange={madhab => setAsrMadhab(madhab)}
          />
        </Labelled>
      )}
      <ProblemList problems={problems ?? []} isOwn={table.isOwn} />
      {last && count === 0 ? (
        <Banner kind="warning" text={t('ownTimes.allPast', {date: last})} />
      ) : null}
    </Sheet>
  );
}
