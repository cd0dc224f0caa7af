import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';

export interface VerdictProps {
  kind: keyof typeof KINDS;
  text: string;
  lines?: number;
}

const KINDS = {
  good: {icon: 'check-circle-outline', tone: 'primary'},
  warning: {icon: 'alert-outline', tone: 'warning'},
  danger: {icon: 'alert-circle', tone: 'error'},
  note: {icon: 'information-outline', tone: 'muted'},
} as const;

export function Verdict({kind, text, lines}: VerdictProps) {
  const {icon, tone} = KINDS[kind];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText
        variant="smallStrong"
        tone={tone}
        numberOfLines={lines}
        style={styles.words}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 6, flexShrink: 1},
  words: {flexShrink: 1},
});
