import type {ComponentType} from 'react';
import type {ScreenProps, StackParams} from '../hooks/useAppNavigation';
import {onFirstUse} from './onFirstUse';

type StackRoutes = {
  [Name in Exclude<keyof StackParams, 'Home'>]: {
    path: string;
    screen: ComponentType<ScreenProps<Name>>;
  };
};

export const EDITOR = onFirstUse(
  async () => (await import('./EditorRoute')).EditorRoute,
);

/** Each screen's path in links and in the browser. None may be an API route. */
export const STACK_ROUTES: StackRoutes = {
  TaskEditor: {path: 'task', screen: EDITOR},
  TimesSetup: {
    path: 'prayer-times',
    screen: onFirstUse(
      async () =>
        (await import('../screens/setup/TimesSetupScreen')).TimesSetupScreen,
    ),
  },
  OwnTimes: {
    path: 'own-times',
    screen: onFirstUse(
      async () =>
        (await import('../screens/mosque/own/OwnTimesScreen')).OwnTimesScreen,
    ),
  },
  WorkCalendar: {
    path: 'work-calendar',
    screen: onFirstUse(
      async () =>
        (await import('../screens/workCalendar/WorkCalendarScreen'))
          .WorkCalendarScreen,
    ),
  },
  SignIn: {
    path: 'sign-in',
    screen: onFirstUse(
      async () =>
        (await import('../screens/account/SignInScreen')).SignInScreen,
    ),
  },
  Join: {
    path: 'join/:token',
    screen: onFirstUse(
      async () => (await import('../screens/join/JoinScreen')).JoinScreen,
    ),
  },
  Paywall: {
    path: 'premium',
    screen: onFirstUse(
      async () =>
        (await import('../screens/paywall/PaywallScreen')).PaywallScreen,
    ),
  },
  Time: {
    path: 'time',
    screen: onFirstUse(
      async () => (await import('../screens/time/TimeScreen')).TimeScreen,
    ),
  },
  MyMosques: {
    path: 'mosque-admin',
    screen: onFirstUse(
      async () =>
        (await import('../screens/mosque/MyMosquesScreen')).MyMosquesScreen,
    ),
  },
  MosqueDetails: {
    path: 'mosque-details',
    screen: onFirstUse(
      async () =>
        (await import('../screens/mosque/MosqueDetailsScreen'))
          .MosqueDetailsScreen,
    ),
  },
  Timetable: {
    path: 'timetable',
    screen: onFirstUse(
      async () =>
        (await import('../screens/mosque/timetable/TimetableScreen'))
          .TimetableScreen,
    ),
  },
  ProjectDetail: {
    path: 'project/:projectId',
    screen: onFirstUse(
      async () =>
        (await import('../screens/projects/ProjectDetailScreen'))
          .ProjectDetailScreen,
    ),
  },
  Search: {
    path: 'search',
    screen: onFirstUse(
      async () => (await import('../screens/search/SearchScreen')).SearchScreen,
    ),
  },
  Calendar: {
    path: 'calendar',
    screen: onFirstUse(
      async () =>
        (await import('../screens/calendar/CalendarScreen')).CalendarScreen,
    ),
  },
  Settings: {
    path: 'settings',
    screen: onFirstUse(
      async () =>
        (await import('../screens/settings/SettingsScreen')).SettingsScreen,
    ),
  },
  Practice: {
    path: 'practice/:practiceId',
    screen: onFirstUse(
      async () =>
        (await import('../screens/ibadat/PracticeScreen')).PracticeScreen,
    ),
  },
  PracticeEditor: {
    path: 'edit-practice',
    screen: onFirstUse(
      async () =>
        (await import('../screens/ibadat/PracticeEditorScreen'))
          .PracticeEditorScreen,
    ),
  },
  Badges: {
    path: 'badges',
    screen: onFirstUse(
      async () => (await import('../screens/badges/BadgesScreen')).BadgesScreen,
    ),
  },
  Review: {
    path: 'review',
    screen: onFirstUse(
      async () => (await import('../screens/review/ReviewScreen')).ReviewScreen,
    ),
  },
};
