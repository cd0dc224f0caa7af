import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon, PRAYER_GLYPHS} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import type {Prayer} from '../../model/basics';
import {space} from '../../theme';

interface PrayerRowProps {
  prayer: Prayer;
  /** Stands across from the prayer's name. */
  figure?: string;
  /** Stands under the bars. */
  detail?: string;
  onPress?(): void;
  /** The bars. */
  children: ReactNode;
}

export function PrayerRow({
  prayer,
  figure,
  detail,
  onPress,
  children,
}: PrayerRowProps) {
  const {t} = useTranslation();
  const name = t(`prayer.${prayer}`);
  const spoken = `${name}: ${figure ?? detail}`;
  const content = (
    <>
      <View style={styles.head}>
        <View style={styles.name}>
          <Icon name={PRAYER_GLYPHS[prayer]} size={18} tone="primary" />
          <AppText variant="smallStrong" tone="heading">
            {name}
          </AppText>
        </View>
        {figure ? (
          <AppText variant="small" tone="label" style={styles.figure}>
            {figure}
          </AppText>
        ) : null}
      </View>
      {children}
      {detail ? (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </>
  );
  return onPress ? (
    <Touch aria-label={spoken} onPress={onPress} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View accessible role="img" aria-label={spoken} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.xs},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: {flexDirection: 'row', alignItems: 'center', gap: 6},
  figure: {flexShrink: 1},
});
