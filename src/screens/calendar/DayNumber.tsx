import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import type {IsoDate} from '../../model/basics';
import {radius, themedStyles} from '../../theme';

interface DayNumberProps {
  date: IsoDate;
  isToday: boolean;
  quiet?: boolean;
}

export function DayNumber({date, isToday, quiet}: DayNumberProps) {
  const styles = useStyles();
  const tone = quiet ? 'muted' : 'heading';
  return (
    <View style={[styles.disc, isToday && styles.today]}>
      <AppText
        variant={quiet ? 'small' : 'smallStrong'}
        tone={isToday ? 'onPrimary' : tone}
        maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  disc: {
    minWidth: 26,
    minHeight: 26,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: {backgroundColor: color.primary},
}));
