import {View, type ViewProps} from 'react-native';
import {radius, softShadow, space, themedStyles} from '../../theme';

interface CardProps extends ViewProps {
  pale?: boolean;
}

export function Card({pale, style, ...rest}: CardProps) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, pale && styles.pale, style]} />;
}

const useStyles = themedStyles(color => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: color.surface,
    ...softShadow(color),
  },
  pale: {backgroundColor: color.pale},
}));
