import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {selectNow} from '../../../store/selectors';
import {radius, space, themedStyles} from '../../../theme';

export function NowLine() {
  const {t} = useTranslation();
  const styles = useStyles();
  const time = useFormat().time(useAppSelector(selectNow));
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
