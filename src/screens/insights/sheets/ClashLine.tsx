import type {ComingClash} from '../../../domain/insights/comingDays';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDayName} from '../../../hooks/useDayName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {TaskLine} from '../../time/TaskLine';

interface ClashLineProps {
  clash: ComingClash;
}

/** An appointment opens in the editor, and a calendar's event on its day. */
export function ClashLine({
  clash: {date, prayer, across, prayAt},
}: ClashLineProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const navigation = useAppNavigation();
  const name = t(`prayer.${prayer}`);
  const span = t('insights.between', {
    from: format.time(across.start),
    to: format.time(across.end),
  });
  return (
    <TaskLine
      title={across.title}
      detail={`${dayName(date)} · ${span}`}
      figure={
        prayAt === null
          ? t('insights.clash.noTime', {prayer: name})
          : t('insights.clash.prayAt', {
              prayer: name,
              time: format.time(prayAt),
            })
      }
      onPress={() =>
        across.kind === 'task'
          ? navigation.navigate('TaskEditor', {taskId: across.id})
          : navigation.navigate('Home', {screen: 'Today', params: {date}})
      }
    />
  );
}
