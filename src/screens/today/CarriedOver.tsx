import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {Chip} from '../../components/forms/Chip';
import {Pending} from '../../components/layout/Pending';
import {PlanRow} from '../../components/lists/PlanRow';
import {Section} from '../../components/layout/Section';
import {carriedOver} from '../../domain/schedule/planDays';
import {useDayName} from '../../hooks/useDayName';
import {useCarriedRows} from '../../queries/day';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {useTaskRows} from '../../hooks/useTaskRows';
import type {Instant, IsoDate} from '../../model/basics';
import {selectUserId} from '../../store/selectors';
import {replanForToday} from '../../store/tasks/move';

interface CarriedOverProps {
  today: IsoDate;
  /** Tasks ticked since then stay in the group. */
  since: Instant;
}

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

export function CarriedOver({today, since}: CarriedOverProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dayName = useDayName();
  const taskRow = useTaskRows();
  const userId = useAppSelector(selectUserId);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const live = useCarriedRows(today, since, shown + 1, userId);
  const views = live.data ? carriedOver(live.data, today, userId, since) : [];
  const folded = views.filter(view => view.task.status === 'open').slice(shown);
  if (views.length === 0) {
    return live.failed ? <Pending live={live} /> : null;
  }

  return (
    <View role="group" aria-label={t('today.carried')}>
      <Section title={t('today.carried')}>
        {views
          .filter(view => !folded.includes(view))
          .map(view => (
            <PlanRow
              key={view.task.id}
              {...taskRow(view, dayName(view.task.date))}
              action={
                view.task.status === 'open' && (
                  <Chip
                    look="action"
                    label={t('today.replan')}
                    spoken={t('today.replanSpoken', {title: view.task.title})}
                    onPress={() => dispatch(replanForToday(view.task.id))}
                  />
                )
              }
            />
          ))}
        {folded.length > 0 && (
          <Button
            look="plain"
            label={t('today.showAll')}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Section>
    </View>
  );
}
