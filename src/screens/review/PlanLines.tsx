import {useState} from 'react';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {draftOfLine, type PlannedLine} from '../../domain/review/draftOfLine';
import {planLines} from '../../domain/review/planLines';
import {layoutInput, type PlanContext} from '../../domain/schedule/planDays';
import {addDays} from '../../domain/time/dates';
import {useTranslation} from '../../i18n/useTranslation';
import type {IsoDate} from '../../model/basics';
import {useRowsAround} from '../../queries/day';
import {useProjects} from '../../queries/projects';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {addPlannedTask} from '../../store/review/addPlannedTask';

interface PlanLinesProps {
  /** The review's. */
  date: IsoDate;
  plan: string;
  context: PlanContext;
}

const MOST_LINES = 12;

/** Each line of the plan, to be made a task of the next day in one tap. */
export function PlanLines({date, plan, context}: PlanLinesProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {locale, appointmentReminderMin} = useAppSelector(
    state => state.settings,
  );
  const projects = useProjects().projects.filter(project => !project.archived);
  const rows = useRowsAround(date).data;
  const [added, setAdded] = useState<readonly string[]>([]);
  const ahead = rows ? layoutInput(rows, addDays(date, 1), context).tasks : [];
  const titles = ahead
    .filter(({task}) => task.date > date)
    .map(({task}) => task.title);

  async function add(line: string, read: PlannedLine) {
    setAdded(lines => [...lines, line]);
    if (!(await dispatch(addPlannedTask(read)))) {
      setAdded(lines => lines.filter(each => each !== line));
    }
  }

  const chips = planLines(plan)
    .slice(0, MOST_LINES)
    .map(line => {
      const read = draftOfLine(line, date, {
        almanac: context.almanac,
        locale,
        appointmentReminderMin,
        projects,
      });
      const isTask =
        read !== null &&
        (added.includes(line) || titles.includes(read.draft.title));
      return (
        read && (
          <Chip
            key={line}
            icon={isTask ? 'check' : 'plus'}
            look={isTask ? 'neutral' : 'action'}
            label={read.draft.title}
            spoken={t(isTask ? 'review.isTask' : 'review.makeTask', {line})}
            disabled={isTask}
            onPress={() => add(line, read)}
          />
        )
      );
    });
  return chips.length > 0 ? <ChipRow>{chips}</ChipRow> : null;
}
