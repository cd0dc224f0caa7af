import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {useFormat} from '../../queries/useStore';
import type {Instant} from '../../model/basics';
import {radius, space, themedStyles} from '../../theme';

interface NowLineProps {
  now: Instant;
}

export function NowLine({now}: NowLineProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const time = useFormat().time(now);
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.now', {time})}
      style={styles.row}>
      <View style={styles.pill}>
        <AppText variant="captionStrong" tone="onPrimary">
          {time}
        </AppText>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles(color => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: color.primary,
  },
  line: {flex: 1, height: 2, backgroundColor: color.accent},
}));
