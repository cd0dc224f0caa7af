import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {useAppDispatch} from '../../../queries/useStore';
import {tickChecklistItem} from '../../../store/tasks/status';
import {space} from '../../../theme';
import type {StepEntry} from '../entries';

/** A checklist item under its task. */
export function StepRow({entry: {id, taskId, text, done}}: {entry: StepEntry}) {
  const dispatch = useAppDispatch();
  return (
    <Touch
      role="checkbox"
      aria-checked={done}
      onPress={() => dispatch(tickChecklistItem(taskId, id, !done))}
      style={styles.step}>
      <Icon
        name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone="primary"
      />
      <AppText
        variant="label"
        tone={done ? 'muted' : 'text'}
        style={[styles.text, done && styles.struck]}>
        {text}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -3,
    paddingLeft: space.xl,
  },
  text: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
});
