import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useEffect, type ReactNode} from 'react';
import {ToastBar} from '../components/layout/ToastBar';
import type {TabParams} from '../hooks/useAppNavigation';
import {useAppSelector} from '../queries/useStore';
import {TodayScreen} from '../screens/today/TodayScreen';
import {onFirstUse} from './onFirstUse';
import {EDITOR} from './stackRoutes';
import {TabBar} from './TabBar';

const IbadatScreen = onFirstUse(
  async () => (await import('../screens/ibadat/IbadatScreen')).IbadatScreen,
);
const InsightsScreen = onFirstUse(
  async () =>
    (await import('../screens/insights/InsightsScreen')).InsightsScreen,
);
const MoreScreen = onFirstUse(
  async () => (await import('../screens/more/MoreScreen')).MoreScreen,
);
const ProjectsScreen = onFirstUse(
  async () =>
    (await import('../screens/projects/ProjectsScreen')).ProjectsScreen,
);
const WelcomeScreen = onFirstUse(
  async () => (await import('../screens/setup/WelcomeScreen')).WelcomeScreen,
);

const Tabs = createBottomTabNavigator<TabParams>();

const withToast = ({children}: {children: ReactNode}) => (
  <>
    {children}
    <ToastBar place="tab" />
  </>
);

/** Today is drawn by then, so the screens that come next can load their code. */
const PRELOAD_AFTER_MS = 1000;

/** Insights has weeks to read and count, so it is drawn before it is opened. */
function InsightsAhead({navigation}: Pick<BottomTabBarProps, 'navigation'>) {
  const premium = useAppSelector(state => state.premium.active);
  useEffect(() => {
    if (premium) {
      const timer = setTimeout(
        () => navigation.preload('Insights'),
        PRELOAD_AFTER_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [navigation, premium]);
  return null;
}

const tabBar = (props: BottomTabBarProps) => (
  <>
    <TabBar {...props} />
    <InsightsAhead navigation={props.navigation} />
  </>
);

export function HomeTabs() {
  useEffect(() => {
    const timer = setTimeout(EDITOR.preload, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!useAppSelector(state => state.settings.onboarded)) {
    return <WelcomeScreen />;
  }
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={withToast}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Ibadat" component={IbadatScreen} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
