import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ComponentType} from 'react';
import {shieldLastTap} from '../components/basics/lastTap';
import type {StackParams} from '../hooks/useAppNavigation';
import {useTranslation} from '../i18n/useTranslation';
import {useServices} from '../queries/useStore';
import {NEW_TASK} from '../services/drafts';
import {serveScreenRequests} from '../services/screenRequests';
import {darkPalette, usePalette} from '../theme';
import {HomeTabs} from './HomeTabs';
import {linking} from './linking';
import {STACK_ROUTES} from './stackRoutes';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack() {
  const {t} = useTranslation();
  const {drafts} = useServices();
  const palette = usePalette();
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const base = palette === darkPalette ? DarkTheme : DefaultTheme;
  const colors = {...base.colors, background: palette.background};

  /** Reopens the editor if the app was killed with something typed in it. */
  function onReady() {
    const key = drafts.latestKey();
    if (key && navigation.getCurrentRoute()?.name === 'Today') {
      navigation.navigate('TaskEditor', key === NEW_TASK ? {} : {taskId: key});
    }
    setReady(true);
  }

  useEffect(() => {
    if (ready) {
      return serveScreenRequests(request => {
        if (request.screen === 'TaskEditor') {
          navigation.dispatch(
            StackActions.push('TaskEditor', {taskId: request.taskId}),
          );
        } else if (request.screen === 'Paywall') {
          navigation.navigate('Paywall', {feature: request.feature});
        } else if (request.screen === 'Review') {
          navigation.navigate('Review', {date: request.date});
        } else {
          navigation.navigate(
            'Home',
            {screen: 'Today', params: {date: request.date}},
            {pop: true},
          );
        }
      });
    }
  }, [navigation, ready]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{...base, colors}}
      linking={linking}
      documentTitle={{formatter: () => t('appName')}}
      onReady={onReady}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenListeners={{focus: shieldLastTap}}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {Object.entries(STACK_ROUTES).map(([name, {screen}]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
