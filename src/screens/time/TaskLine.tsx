import {View} from 'react-native';
import {useCramped} from '../../hooks/useCompact';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';

interface TaskLineProps {
  title: string;
  detail?: string;
  /** Stands at the end of the line. */
  figure?: string;
  /** The project's. */
  color?: string;
  /** Makes the line a checkbox. */
  checked?: boolean;
  /** Without it, the line is only read. */
  onPress?(): void;
}

/** One line in a list of tasks, time entries or days. */
export function TaskLine({
  title,
  detail,
  figure,
  color,
  checked,
  onPress,
}: TaskLineProps) {
  const styles = useStyles();
  const spoken = [title, detail, figure].filter(Boolean).join(', ');
  const cramped = useCramped();
  const shownFigure = figure ? (
    <AppText
      variant="smallStrong"
      tone={checked ? 'primary' : 'heading'}
      style={!cramped && styles.figure}>
      {figure}
    </AppText>
  ) : null;
  const content = (
    <>
      {checked === undefined ? (
        <View
          style={[styles.stripe, color ? {backgroundColor: color} : null]}
        />
      ) : (
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={onPress ? 'primary' : 'outline'}
        />
      )}
      <View style={styles.words}>
        <AppText variant="label" tone="heading" numberOfLines={cramped ? 4 : 2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
        {cramped && shownFigure}
      </View>
      {!cramped && shownFigure}{' '}
    </>
  );
  return onPress ? (
    <Touch
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={spoken}
      onPress={onPress}
      style={styles.line}>
      {content}
    </Touch>
  ) : (
    <View accessible style={styles.line}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: color.border,
  },
  stripe: {
    width: 4,
    alignSelf: 'stretch',
    borderRadius: radius.xs,
    backgroundColor: color.outline,
  },
  words: {flex: 1},
  figure: {maxWidth: '40%', textAlign: 'right'},
}));
