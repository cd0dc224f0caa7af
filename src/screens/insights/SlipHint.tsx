import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {useTranslation} from '../../i18n/useTranslation';
import type {Prayer} from '../../model/basics';
import {useRecentSlip} from '../../queries/insights';
import {useAppSelector} from '../../queries/useStore';
import {selectAccess} from '../../store/selectors';
import {space} from '../../theme';

interface SlipHintProps {
  /** The window that a task is being planned for; null for an appointment. */
  prayer: Prayer | null;
}

/** The editor's own reads and its first frames go first. */
const WAIT_MS = 400;

function Line({prayer}: SlipHintProps) {
  const {t} = useTranslation();
  const slip = useRecentSlip();
  return (
    slip?.prayer === prayer && (
      <View style={styles.line}>
        <Icon name="lightbulb-on-outline" size={16} tone="primary" />
        <AppText variant="small" tone="muted" style={styles.words}>
          {t('insights.slipHint', {
            prayer: t(`prayer.${slip.prayer}`),
            part: slip.count,
            total: slip.total,
          })}
        </AppText>
      </View>
    )
  );
}

/** For Premium users: one line in the editor where plans often slip. */
export function SlipHint({prayer}: SlipHintProps) {
  const {premium} = useAppSelector(selectAccess);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return premium && settled && <Line prayer={prayer} />;
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  words: {flex: 1},
});
