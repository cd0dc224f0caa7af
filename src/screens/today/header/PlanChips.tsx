import {Chip, ChipRow} from '../../../components/forms/Chip';
import {useTranslation} from '../../../i18n/useTranslation';
import {useBacklogCounts} from '../../../queries/day';
import {useOpenPart, type DaySheet} from '../openParts';

interface PlanChipsProps {
  /** Whether a task is overdue or has no room. */
  behind: boolean;
}

export function PlanChips({behind}: PlanChipsProps) {
  const {t} = useTranslation();
  const openPart = useOpenPart();
  const {carried = 0, later = 0} = useBacklogCounts().data ?? {};
  const show = (sheet: DaySheet) => openPart({type: 'sheet', sheet});
  return (
    <ChipRow>
      {carried > 0 && (
        <Chip
          icon="history"
          label={t('backlog.carriedCount', {count: carried})}
          onPress={() => show({name: 'backlog', list: 'carried'})}
        />
      )}
      {later > 0 && (
        <Chip
          icon="inbox-outline"
          label={t('backlog.laterCount', {count: later})}
          onPress={() => show({name: 'backlog', list: 'later'})}
        />
      )}
      {behind && (
        <Chip
          look="action"
          label={t('replan.open')}
          onPress={() => show({name: 'replan'})}
        />
      )}
    </ChipRow>
  );
}
