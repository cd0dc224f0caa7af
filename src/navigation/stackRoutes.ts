import type {ComponentType} from 'react';
import type {ScreenProps, StackParams} from '../hooks/useAppNavigation';
import {SignInScreen} from '../screens/account/SignInScreen';
import {BadgesScreen} from '../screens/badges/BadgesScreen';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {TaskEditorScreen} from '../screens/editor/TaskEditorScreen';
import {PracticeEditorScreen} from '../screens/ibadat/PracticeEditorScreen';
import {PracticeScreen} from '../screens/ibadat/PracticeScreen';
import {JoinScreen} from '../screens/join/JoinScreen';
import {MosqueDetailsScreen} from '../screens/mosque/MosqueDetailsScreen';
import {MyMosquesScreen} from '../screens/mosque/MyMosquesScreen';
import {TimetableScreen} from '../screens/mosque/timetable/TimetableScreen';
import {PaywallScreen} from '../screens/paywall/PaywallScreen';
import {ProjectDetailScreen} from '../screens/projects/ProjectDetailScreen';
import {ReviewScreen} from '../screens/review/ReviewScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TimesSetupScreen} from '../screens/setup/TimesSetupScreen';
import {TimeScreen} from '../screens/time/TimeScreen';

type StackRoutes = {
  [Name in Exclude<keyof StackParams, 'Home'>]: {
    path: string;
    screen: ComponentType<ScreenProps<Name>>;
  };
};

/** Each screen's path in links and in the browser. None may be an API route. */
export const STACK_ROUTES: StackRoutes = {
  TaskEditor: {path: 'task', screen: TaskEditorScreen},
  TimesSetup: {path: 'prayer-times', screen: TimesSetupScreen},
  SignIn: {path: 'sign-in', screen: SignInScreen},
  Join: {path: 'join/:token', screen: JoinScreen},
  Paywall: {path: 'premium', screen: PaywallScreen},
  Time: {path: 'time', screen: TimeScreen},
  MyMosques: {path: 'mosque-admin', screen: MyMosquesScreen},
  MosqueDetails: {path: 'mosque-details', screen: MosqueDetailsScreen},
  Timetable: {path: 'timetable', screen: TimetableScreen},
  ProjectDetail: {path: 'project/:projectId', screen: ProjectDetailScreen},
  Search: {path: 'search', screen: SearchScreen},
  Calendar: {path: 'calendar', screen: CalendarScreen},
  Settings: {path: 'settings', screen: SettingsScreen},
  Practice: {path: 'practice/:practiceId', screen: PracticeScreen},
  PracticeEditor: {path: 'edit-practice', screen: PracticeEditorScreen},
  Badges: {path: 'badges', screen: BadgesScreen},
  Review: {path: 'review', screen: ReviewScreen},
};
