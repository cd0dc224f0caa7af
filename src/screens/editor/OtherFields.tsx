import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipRow} from '../../components/forms/Chip';
import type {Task} from '../../model/task';
import {useAppDispatch} from '../../queries/useStore';
import {prepareSave} from '../../store/tasks/edit';
import {space} from '../../theme';
import {Checklist} from './checklist/Checklist';
import type {ScrollPosition} from './checklist/scrollPosition';
import {AssigneeField} from './fields/AssigneeField';
import {DateChips} from './fields/DateChips';
import {NotesField} from './fields/NotesField';
import {PriorityField} from './fields/PriorityField';
import {ProjectField} from './fields/ProjectField';
import {ReminderField} from './fields/ReminderField';
import {useField, type FieldProps} from './form/useField';
import {Hints} from './Hints';
import {RepeatField} from './repeat/RepeatField';
import {Planning} from './when/Planning';

interface OtherFieldsProps extends FieldProps {
  task?: Task;
  scroll: ScrollPosition;
}

/** All of the form below its title. */
export function OtherFields({form, task, scroll}: OtherFieldsProps) {
  const id = useField(form, values => values.state.id);
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(prepareSave(id)), [dispatch, id]);
  return (
    <>
      <Planning form={form} opened={task} />
      <Hints form={form} done={task?.status === 'done'} />
      <View style={styles.chips}>
        <DateChips form={form} />
        <ProjectField form={form} />
        <ChipRow scrolls>
          <RepeatField form={form} />
          <ReminderField form={form} />
          <PriorityField form={form} />
        </ChipRow>
      </View>
      <AssigneeField form={form} />
      <Checklist key={id} form={form} scroll={scroll} />
      <NotesField form={form} />
    </>
  );
}

const styles = StyleSheet.create({chips: {marginVertical: -space.xs}});
