import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';

interface VerdictProps {
  kind: keyof typeof KINDS;
  text: string;
}

const KINDS = {
  good: {icon: 'check-circle-outline', tone: 'primary'},
  warning: {icon: 'alert-outline', tone: 'warning'},
  note: {icon: 'information-outline', tone: 'muted'},
} as const;

export function Verdict({kind, text}: VerdictProps) {
  const {icon, tone} = KINDS[kind];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="smallStrong" tone={tone} style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 6},
  words: {flex: 1},
});
