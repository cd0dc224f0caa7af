import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Pending} from '../../components/layout/Pending';
import {calendarDays} from '../../domain/calendar/calendarDays';
import type {CalendarView} from '../../domain/calendar/periods';
import type {PlanContext} from '../../domain/schedule/planDays';
import {addDays} from '../../domain/time/dates';
import {useDayRows} from '../../queries/day';
import {useProjects} from '../../queries/projects';
import type {IsoDate} from '../../model/basics';
import {space} from '../../theme';
import {Legend} from './DayMarks';
import {MonthGrid} from './MonthGrid';
import {TimeGrid} from './TimeGrid';

interface CalendarBodyProps {
  view: CalendarView;
  from: IsoDate;
  to: IsoDate;
  date: IsoDate;
  /** The calendar date, also before Fajr. */
  today: IsoDate;
  context: PlanContext;
  onDate(date: IsoDate): void;
}

export function CalendarBody({
  context,
  today,
  onDate,
  ...wanted
}: CalendarBodyProps) {
  const live = useDayRows(addDays(wanted.from, -1), wanted.to);
  const {byId: projects} = useProjects();
  const rows = live.data;
  // The rows are the last period's until the new ones are read, so it stays too.
  const [last, setLast] = useState(wanted);
  if (live.current && !shallowEqual(last, wanted)) {
    setLast(wanted);
  }
  const {view, from, to, date} = live.current ? wanted : last;
  const days = rows && calendarDays(rows, from, to, context);
  return (
    <>
      <View style={styles.pending}>
        <Pending live={live} />
      </View>
      {days && <Legend days={days} />}
      {days &&
        (view === 'month' ? (
          <MonthGrid
            today={today}
            days={days}
            date={date}
            onDate={onDate}
            projects={projects}
          />
        ) : (
          <TimeGrid today={today} days={days} projects={projects} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({pending: {marginHorizontal: space.md}});
