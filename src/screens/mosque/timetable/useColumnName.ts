import {useTranslation} from 'react-i18next';
import type {Column} from '../../../domain/timetable/cells';

/** "Fajr iqama", or "Jumu’ah". */
export function useColumnName() {
  const {t} = useTranslation();
  return ({prayer, kind}: Column) =>
    kind === 'jumuah'
      ? t('jumuah')
      : t(`timetable.column.${kind}`, {prayer: t(`prayer.${prayer}`)});
}
