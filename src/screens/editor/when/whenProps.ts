import type {Almanac} from '../../../domain/prayer/prayerDay';
import type {Outlook} from '../../../domain/tasks/preview';
import type {Timing} from '../../../model/task';
import type {Form, Placing} from '../form/createForm';

export interface WhenProps {
  form: Form;
  placing: Placing;
  almanac: Almanac;
  /** Undefined until the day's rows are read, and for a task in Later. */
  outlook?: Outlook;
}

/** Choosing a time takes a task out of Later, to today. */
export function retime(
  form: Form,
  change: (timing: Timing) => Partial<Timing>,
) {
  const {placing} = form.get();
  const back = placing.later && {later: false, date: form.context().today};
  form.change({...back, ...change({...placing, ...back})});
}
