import {View} from 'react-native';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from '../../components/basics/AppText';
import {Touch} from '../../components/basics/Touch';

interface TaskLineProps {
  title: string;
  detail: string;
  /** Stands at the end of the line. */
  figure?: string;
  /** The project's. */
  color?: string;
  onPress(): void;
}

/** One line in a list of ticks or time entries. */
export function TaskLine({
  title,
  detail,
  figure,
  color,
  onPress,
}: TaskLineProps) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={[title, detail, figure].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.line}>
      <View style={[styles.stripe, color ? {backgroundColor: color} : null]} />
      <View style={styles.words}>
        <AppText variant="label" tone="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
      {figure ? (
        <AppText variant="smallStrong" tone="heading" style={styles.figure}>
          {figure}
        </AppText>
      ) : null}
    </Touch>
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
