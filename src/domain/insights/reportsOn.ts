import {narrowTo, type Activity, type ProjectFilter} from './activity';
import type {Period} from './period';
import {buildReport, type Report} from './report';

/** Gives an activity's reports, and builds each only once. */
export function reportsOn(whole: Activity, weekStart: number) {
  const built = new Map<string, {activity: Activity; report: Report}>();
  return (period: Period, project: ProjectFilter) => {
    const key = `${period.from} ${period.to} ${project}`;
    let shown = built.get(key);
    if (!shown) {
      const activity = narrowTo(whole, project);
      shown = {activity, report: buildReport(activity, period, weekStart)};
      built.set(key, shown);
    }
    return shown;
  };
}
