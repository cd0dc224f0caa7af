import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {IconButton} from '../../components/basics/IconButton';
import {PlanRow} from '../../components/lists/PlanRow';
import {Section} from '../../components/layout/Section';
import {tasksOn, type CalendarDay} from '../../domain/calendar/calendarDays';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormat} from '../../queries/useStore';
import {useTaskRows} from '../../hooks/useTaskRows';
import {space, themedStyles} from '../../theme';

interface DayAgendaProps {
  day: CalendarDay;
}

/** A date's prayers and tasks, in the order of their times. */
export function DayAgenda({day}: DayAgendaProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const taskRow = useTaskRows();
  const {date, timeZone} = day;

  const prayers = day.lines.map(({prayer, adhan}) => ({
    at: adhan,
    row: (
      <View key={adhan} style={styles.prayer}>
        <AppText variant="smallStrong" tone="primary">
          {t(`prayer.${prayer}`)} {format.time(adhan, timeZone)}
        </AppText>
        <View style={styles.line} />
      </View>
    ),
  }));
  const tasks = tasksOn(day).map(({id, view, start}) => ({
    at: start,
    row: (
      <PlanRow
        key={id}
        {...taskRow(view)}
        time={format.time(start, timeZone)}
      />
    ),
  }));

  return (
    <View style={styles.agenda}>
      <Section
        title={format.date(date)}
        action={
          <IconButton
            icon="plus"
            tone="primary"
            label={t('projects.addTask')}
            onPress={() => navigation.navigate('TaskEditor', {date})}
          />
        }>
        {[...prayers, ...tasks]
          .sort((a, b) => a.at - b.at)
          .map(entry => entry.row)}
      </Section>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  agenda: {marginHorizontal: space.md},
  prayer: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  line: {flex: 1, height: 1, backgroundColor: color.accent},
}));
