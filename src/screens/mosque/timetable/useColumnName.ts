import type {Column} from '../../../domain/timetable/cells';
import {useTranslation} from '../../../i18n/useTranslation';

/** "Fajr iqama", or "Jumu’ah". */
export function useColumnName() {
  const {t} = useTranslation();
  return ({prayer, kind}: Column) =>
    kind === 'jumuah'
      ? t('jumuah')
      : t(`timetable.column.${kind}`, {prayer: t(`prayer.${prayer}`)});
}
