import {useState} from 'react';
import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {ListRow} from '../../../components/lists/ListRow';
import type {Draft} from '../../../domain/timetable/cells';
import {datesOf} from '../../../domain/timetable/ownSheet';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useSending} from '../../../hooks/useRequest';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import type {Place} from '../../../model/settings';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../../queries/useStore';
import {saveOwnTimes} from '../../../store/mosque/ownTimes';
import {importSoundDays} from '../../../store/mosque/timetable';
import {selectToday} from '../../../store/selectors';
import {ImportSheet} from '../timetable/ImportSheet';

/** Imports the mosque's sheet, and leads to the table that it fills. */
export function OwnSheetSection({place}: {place: Place}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const own = useAppSelector(state => state.settings.ownTimes);
  const days = useAppSelector(state => state.times.mosqueDays);
  const {busy, send} = useSending();
  const [importing, setImporting] = useState(false);
  const [result, setResult] = useState<{count: number; flawed: IsoDate[]}>();
  const month = today.slice(0, 7);
  const last = own && datesOf(days, own.id).at(-1);
  const [firstFlawed] = result?.flawed ?? [];

  const importCells = (cells: Draft) =>
    send(async () => {
      const id = (await dispatch(saveOwnTimes()))?.id;
      setResult(
        id ? await dispatch(importSoundDays(id, month, cells)) : undefined,
      );
    });

  function showTable(date: IsoDate) {
    setResult(undefined);
    navigation.navigate('Timetable', {
      mosqueId: own?.id,
      month: date.slice(0, 7),
    });
  }

  return (
    <>
      <Button
        look="outlined"
        icon="file-table-outline"
        label={t('timetable.import')}
        busy={busy}
        onPress={() => setImporting(true)}
      />
      {result && (
        <Banner text={t('ownTimes.imported', {count: result.count})} />
      )}
      {result && firstFlawed && (
        <Banner
          kind="warning"
          text={t('ownTimes.leftOut', {count: result.flawed.length})}
          action={{
            label: t('ownTimes.table'),
            onPress: () => showTable(firstFlawed),
          }}
        />
      )}
      {own && (
        <ListRow
          icon="table-edit"
          title={t('ownTimes.table')}
          detail={
            last
              ? t('ownTimes.sheetUntil', {date: format.date(last, 'year')})
              : t('ownTimes.tableDetail')
          }
          onPress={() => showTable(today)}
        />
      )}
      {importing && (
        <ImportSheet
          site={own?.place ?? place}
          month={month}
          table={{isOwn: true, since: today, draft: {}}}
          onImport={importCells}
          onClose={() => setImporting(false)}
        />
      )}
    </>
  );
}
