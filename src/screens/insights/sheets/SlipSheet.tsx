import {useState} from 'react';
import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {Labelled} from '../../../components/forms/Labelled';
import {
  previewMoves,
  type ProposedMove,
} from '../../../domain/insights/comingDays';
import {planBehind} from '../../../domain/insights/lists';
import {slippedOf, type Commitment} from '../../../domain/insights/plan';
import type {ProjectFilter} from '../../../domain/insights/activity';
import {useDayName} from '../../../hooks/useDayName';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS, type Prayer} from '../../../model/basics';
import {useComingDays} from '../../../queries/insights';
import {useAppDispatch, useFormat} from '../../../queries/useStore';
import {moveToWindow} from '../../../store/tracking/findingActions';
import {TaskLine} from '../../time/TaskLine';
import {LineSheet, type DetailSheetProps} from './LineSheet';
import {PlanLine, planKey} from './PlanSheet';
import {TenseChoice, type Tense} from './TenseChoice';

interface SlipSheetProps extends DetailSheetProps {
  prayer: Prayer;
  better: Prayer[];
  project: ProjectFilter;
}

/** A slipping window's coming tasks, with the times that they would get elsewhere. */
export function SlipSheet({
  report,
  prayer,
  better,
  project,
  onClose,
}: SlipSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const periodName = usePeriodName();
  const dispatch = useAppDispatch();
  const days = useComingDays();
  const [tense, setTense] = useState<Tense>('coming');
  const [target = prayer, setTarget] = useState(better[0]);
  const [staying, setStaying] = useState<string[]>([]);
  const proposals =
    days && previewMoves(days, {from: prayer, to: target, project, staying});
  const moving = (proposals ?? []).filter(each => each.newStart !== null);
  const shareOf = (each: Prayer) =>
    t('insights.plan.share', {
      slipped: slippedOf(report.plans[each]),
      planned: report.plans[each].planned,
    });

  function lineOf({task, start, newStart, refusal}: ProposedMove) {
    const time = start === null ? null : format.time(start);
    const toggle = () =>
      setStaying(
        staying.includes(task.id)
          ? staying.filter(id => id !== task.id)
          : [...staying, task.id],
      );
    return (
      <TaskLine
        title={task.title}
        detail={[dayName(task.date), time].filter(Boolean).join(' · ')}
        figure={
          newStart === null
            ? t(`insights.move.${refusal ?? 'stays'}`)
            : `→ ${format.time(newStart)}`
        }
        checked={newStart !== null}
        onPress={refusal ? undefined : toggle}
      />
    );
  }

  async function move() {
    const ids = moving.map(each => each.task.id);
    if (await dispatch(moveToWindow(ids, target))) {
      onClose();
    }
  }

  const coming = tense === 'coming';
  return (
    <LineSheet<ProposedMove | Commitment>
      title={t('insights.plan.after', {prayer: t(`prayer.${prayer}`)})}
      subtitle={periodName(report.period)}
      summary={shareOf(prayer)}
      items={coming ? (proposals ?? []) : planBehind(report.activity, prayer)}
      keyOf={each => ('outcome' in each ? planKey(each) : each.task.id)}
      renderItem={each =>
        'outcome' in each ? <PlanLine commitment={each} /> : lineOf(each)
      }
      footer={
        coming &&
        moving.length > 0 && (
          <Button
            label={t('insights.move.confirm', {
              count: moving.length,
              prayer: t(`prayer.${target}`),
            })}
            onPress={move}
          />
        )
      }
      onClose={onClose}>
      <TenseChoice value={tense} onChange={setTense} />
      {coming && proposals?.length === 0 && (
        <AppText tone="muted">
          {t('insights.move.none', {prayer: t(`prayer.${prayer}`)})}
        </AppText>
      )}
      {/* Not before the list, which would move the chips under the finger. */}
      {coming && Boolean(proposals?.length) && (
        <Labelled
          label={t('insights.move.to')}
          hint={`${t(`prayer.${target}`)}: ${shareOf(target)}`}>
          <ChipRow label={t('insights.move.to')}>
            {PRAYERS.filter(each => better.includes(each)).map(each => (
              <Chip
                key={each}
                label={t(`prayer.${each}`)}
                selected={each === target}
                onPress={() => setTarget(each)}
              />
            ))}
          </ChipRow>
        </Labelled>
      )}
    </LineSheet>
  );
}
