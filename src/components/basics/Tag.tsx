import {radius, themedStyles} from '../../theme';
import {AppText} from './AppText';

interface TagProps {
  label: string;
  quiet?: boolean;
}

export function Tag({label, quiet}: TagProps) {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      tone={quiet ? 'muted' : 'primary'}
      style={[styles.tag, quiet && styles.quiet]}>
      {label}
    </AppText>
  );
}

const useStyles = themedStyles(color => ({
  tag: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.sm,
    backgroundColor: color.tint,
  },
  quiet: {backgroundColor: color.sunken},
}));
