import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOUCH} from '../../theme';
import {shieldedTap, watchShieldedTap} from './lastTap';

/** Takes the second half of a double tap, where the first changed what is there. */
export function TapShield() {
  const tap = useSyncExternalStore(watchShieldedTap, shieldedTap);
  return (
    tap && (
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, {left: tap.x - TOUCH, top: tap.y - TOUCH}]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: {position: 'absolute', width: 2 * TOUCH, height: 2 * TOUCH},
});
