import {CalendarScreen} from '../../screens/calendar/CalendarScreen';
import {ProjectDetailScreen} from '../../screens/projects/ProjectDetailScreen';
import {SearchScreen} from '../../screens/search/SearchScreen';
import type {StackRoutes} from '../stackRoute';

export const organizeRoutes: StackRoutes = {
  ProjectDetail: {path: 'project/:projectId', screen: ProjectDetailScreen},
  Search: {path: 'search', screen: SearchScreen},
  Calendar: {path: 'calendar', screen: CalendarScreen},
};
