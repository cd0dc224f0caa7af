import type {DayLayout, LayoutInput} from '../../../domain/schedule/dayLayout';
import {EventSheet} from '../../workCalendar/EventSheet';
import {useOpenPart, type DaySheet} from '../openParts';
import {BacklogSheet} from './BacklogSheet';
import {FindTimeSheet} from './FindTimeSheet';
import {ReplanSheet} from './ReplanSheet';
import {TaskOptions} from './TaskOptions';

interface DaySheetsProps {
  sheet: DaySheet;
  input: LayoutInput;
  layout: DayLayout;
}

export function DaySheets({sheet, input, layout}: DaySheetsProps) {
  const openPart = useOpenPart();
  const onClose = () => openPart({type: 'sheet', sheet: null});
  const day = {input, layout, onClose};
  switch (sheet.name) {
    case 'options':
      return <TaskOptions {...day} taskId={sheet.taskId} />;
    case 'event':
      return <EventSheet event={sheet.event} onClose={onClose} />;
    case 'findTime':
      return <FindTimeSheet {...day} prayer={sheet.prayer} />;
    case 'backlog':
      return <BacklogSheet list={sheet.list} onClose={onClose} />;
    case 'replan':
      return <ReplanSheet {...day} list={sheet.list} />;
  }
}
