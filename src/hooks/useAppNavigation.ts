import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {PremiumFeature} from '../domain/access';
import type {IsoDate, Prayer} from '../model/basics';

export type TabParams = {
  Today: {date?: IsoDate} | undefined;
  Ibadat: undefined;
  Projects: undefined;
  Insights: undefined;
  More: undefined;
};

/** Without `taskId` the editor makes a task, preset from the other values. */
export interface EditorParams {
  taskId?: string;
  copyOf?: string;
  date?: IsoDate;
  prayer?: Prayer;
  projectId?: string;
}

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  TimesSetup: undefined;
  OwnTimes: undefined;
  WorkCalendar: undefined;
  TaskEditor: EditorParams | undefined;
  Calendar: undefined;
  Search: undefined;
  Review: {date?: IsoDate} | undefined;
  Time: undefined;
  Badges: undefined;
  Settings: undefined;
  Paywall: {feature?: PremiumFeature} | undefined;
  ProjectDetail: {projectId: string};
  SignIn: undefined;
  Join: {token: string; server?: string};
  MyMosques: undefined;
  /** Without `mosqueId` it creates a mosque. */
  MosqueDetails: {mosqueId?: string} | undefined;
  Timetable: {mosqueId?: string; month?: string} | undefined;
  Practice: {practiceId: string};
  /** Without `practiceId` it makes a practice. */
  PracticeEditor: {practiceId?: string} | undefined;
};

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

export const useAppNavigation = () =>
  useNavigation() as unknown as NativeStackNavigationProp<StackParams>;

/** A screen that a link opened may have nothing under it. */
export function goBackOrHome(navigation: ReturnType<typeof useAppNavigation>) {
  if (navigation.canGoBack()) {
    navigation.goBack();
  } else {
    navigation.replace('Home');
  }
}
