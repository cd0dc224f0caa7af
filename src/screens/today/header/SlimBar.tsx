import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Touch} from '../../../components/basics/Touch';
import type {Almanac} from '../../../domain/prayer/prayerDay';
import {useTranslation} from '../../../i18n/useTranslation';
import {TOUCH, space, themedStyles} from '../../../theme';
import {useOpenPart} from '../openParts';
import {Countdown} from './Countdown';

interface SlimBarProps {
  almanac: Almanac;
  /** The date, if it is not today's. */
  dayName?: string;
  behind: boolean;
  onPress(): void;
}

export const SLIM_BAR_HEIGHT = TOUCH;

/** Keeps the countdown in sight once the header has scrolled away. */
export function SlimBar({almanac, dayName, behind, onPress}: SlimBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const openPart = useOpenPart();
  return (
    <View style={styles.bar}>
      <Touch
        accessibilityHint={t('today.toTop')}
        onPress={onPress}
        style={styles.countdown}>
        <Countdown almanac={almanac} slim />
      </Touch>
      {dayName ? (
        <AppText variant="label" tone="onHero" maxFontSizeMultiplier={1.4}>
          {dayName}
        </AppText>
      ) : null}
      {behind && (
        <Touch
          onPress={() => openPart({type: 'sheet', sheet: {name: 'replan'}})}>
          <AppText
            variant="smallStrong"
            tone="onHero"
            maxFontSizeMultiplier={1.4}>
            {t('replan.open')}
          </AppText>
        </Touch>
      )}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    backgroundColor: color.hero,
  },
  countdown: {flex: 1},
}));
