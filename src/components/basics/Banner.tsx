import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from './AppText';
import {Chip, ChipRow} from '../forms/Chip';
import {Icon} from './Icon';

interface BannerProps {
  text: string;
  kind?: keyof typeof KINDS;
  action?: {label: string; onPress(): void};
}

const KINDS = {
  info: {icon: 'information-outline', tone: 'primary'},
  warning: {icon: 'alert-outline', tone: 'warning'},
  error: {icon: 'alert-circle-outline', tone: 'error'},
} as const;

export function Banner({text, kind = 'info', action}: BannerProps) {
  const styles = useStyles();
  useAnnouncement(kind === 'info' ? null : text);
  return (
    <View style={[styles.banner, styles[kind]]}>
      <Icon name={KINDS[kind].icon} size={20} tone={KINDS[kind].tone} />
      <View style={styles.words}>
        <AppText
          variant="label"
          role={kind === 'info' ? undefined : 'alert'}
          aria-live="polite">
          {text}
        </AppText>
        {action && (
          <ChipRow>
            <Chip look="filled" {...action} />
          </ChipRow>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.ms,
    borderRadius: radius.md,
  },
  words: {flex: 1, gap: space.xs},
  info: {backgroundColor: color.tint},
  warning: {backgroundColor: color.warningTint},
  error: {backgroundColor: color.errorTint},
}));
