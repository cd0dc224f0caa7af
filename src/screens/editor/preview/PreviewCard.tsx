import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Card} from '../../../components/basics/Card';
import {fits, neighboursOf} from '../../../domain/tasks/preview';
import {addDays} from '../../../domain/time/dates';
import {dateAt} from '../../../domain/time/zones';
import {useTranslation} from '../../../i18n/useTranslation';
import {useProjects} from '../../../queries/projects';
import {useFormat} from '../../../queries/useStore';
import {space} from '../../../theme';
import {useField, type FieldProps} from '../form/useField';
import {Remedies} from './Remedies';
import {Timeline} from './Timeline';
import {useForecast} from './useForecast';
import type {Planned} from './usePlanned';
import {useVerdicts} from './useVerdicts';
import {Verdict} from './Verdict';

/** The day, where the chips do not tell it, and the neighbours. */
function Context({
  form,
  planned: {task, outlook},
}: FieldProps & {planned: Planned}) {
  const {t} = useTranslation();
  const format = useFormat();
  const chosenDate = useField(form, ({draft}) => draft.date);
  const {item, layout} = outlook;
  const {date, timeZone} = layout.day;
  const {before, after} = neighboursOf(outlook);
  const words = [
    task.date !== chosenDate &&
      t('preview.firstOn', {date: format.date(task.date)}),
    item &&
      dateAt(item.start, timeZone) > date &&
      t('preview.night', {
        from: format.date(date, 'dayName'),
        to: format.date(addDays(date, 1), 'dayName'),
      }),
    fits(outlook) && before && t('preview.after', {title: before}),
    fits(outlook) && after && t('preview.before', {title: after}),
  ].filter(Boolean);
  return (
    words.length > 0 && (
      <AppText variant="caption" tone="label" numberOfLines={2}>
        {words.join(' · ')}
      </AppText>
    )
  );
}

function Answer({form, planned}: FieldProps & {planned: Planned}) {
  const {t} = useTranslation();
  const format = useFormat();
  const projectId = useField(form, ({draft}) => draft.projectId);
  const color = useProjects().byId.get(projectId)?.color;
  const forecast = useForecast(form, planned);
  const [first, ...others] = useVerdicts(planned, forecast);
  const {item, layout} = planned.outlook;
  const time = (instant: number) => format.time(instant, layout.day.timeZone);

  return (
    <Card role="group" aria-label={t('preview.label')} style={styles.card}>
      <View aria-live="polite" style={styles.head}>
        {item && (
          <AppText variant="strong" tone="heading">
            {`${time(item.start)} – ${time(item.end)}`}
          </AppText>
        )}
        {first && <Verdict {...first} />}
      </View>
      <Timeline form={form} planned={planned} color={color} />
      <Context form={form} planned={planned} />
      {others.map(verdict => (
        <Verdict key={verdict.text} {...verdict} />
      ))}
      <Remedies form={form} planned={planned} forecast={forecast} />
    </Card>
  );
}

interface PreviewCardProps extends FieldProps {
  planned: Planned | null;
  later: boolean;
}

/** Answers "when will this really happen?" before Save. */
export function PreviewCard({form, planned, later}: PreviewCardProps) {
  const {t} = useTranslation();
  return planned ? (
    <Answer form={form} planned={planned} />
  ) : (
    <Card style={[styles.card, styles.empty]}>
      {later && <Verdict kind="note" text={t('preview.later')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 110,
    gap: space.xs,
    paddingHorizontal: space.ms,
    paddingVertical: 10,
  },
  empty: {justifyContent: 'center'},
  head: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
