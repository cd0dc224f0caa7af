import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Task} from '../../../model/task';
import {useStoredTask} from '../../../queries/editor';
import {useAppSelector} from '../../../queries/useStore';
import {selectPlanContext} from '../../../store/selectors';
import {space} from '../../../theme';
import type {PlanContext} from '../../../domain/schedule/planDays';
import {useField, type FieldProps} from '../form/useField';
import {PreviewCard} from '../preview/PreviewCard';
import {usePlanned} from '../preview/usePlanned';
import {CanPrayField} from './CanPrayField';
import {ModeField} from './ModeField';
import {PrayerField} from './PrayerField';
import {TimeAndDuration} from './TimeAndDuration';

interface PlanningProps extends FieldProps {
  opened?: Task;
}

function Fields({
  form,
  opened,
  context,
}: PlanningProps & {context: PlanContext}) {
  const placing = useField(form, values => values.placing);
  const stored = useStoredTask(opened);
  const planned = usePlanned(form, useDeferredValue(placing), stored, context);
  const shared = {
    form,
    placing,
    almanac: context.almanac,
    outlook: planned?.outlook,
  };
  return (
    <View style={styles.fields}>
      <PrayerField {...shared} />
      <ModeField {...shared} />
      <TimeAndDuration {...shared} />
      <CanPrayField form={form} />
      <PreviewCard form={form} planned={planned} later={placing.later} />
    </View>
  );
}

/** When the task is to happen, and what comes of that. */
export function Planning({form, opened}: PlanningProps) {
  const context = useAppSelector(selectPlanContext);
  return context && <Fields form={form} opened={opened} context={context} />;
}

const styles = StyleSheet.create({fields: {gap: space.sm}});
