import {StyleSheet, View} from 'react-native';
import {Pending} from '../../components/layout/Pending';
import {BADGE_THRESHOLDS} from '../../model/worship';
import {useBadges} from '../../queries/practices';
import {Medal} from './Medal';

interface BadgeShelfProps {
  practiceId: string;
}

/** A practice's four badges, earned or not. */
export function BadgeShelf({practiceId}: BadgeShelfProps) {
  const live = useBadges(practiceId);
  const badges = live.data;
  return badges ? (
    <View style={styles.shelf}>
      {BADGE_THRESHOLDS.map(days => (
        <Medal
          key={days}
          days={days}
          earnedAt={badges.find(each => each.threshold === days)?.earnedAt}
        />
      ))}
    </View>
  ) : (
    <Pending live={live} />
  );
}

const styles = StyleSheet.create({shelf: {flexDirection: 'row'}});
