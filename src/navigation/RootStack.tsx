import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import type {StackParams} from '../hooks/useAppNavigation';
import {serveScreenRequests} from '../services/screenRequests';
import {darkPalette, usePalette} from '../theme';
import {HomeTabs} from './HomeTabs';
import {linking} from './linking';
import {STACK_ROUTES} from './stackRoutes';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack() {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const theme = useMemo(() => {
    const base = palette === darkPalette ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: palette.background}};
  }, [palette]);

  useEffect(() => {
    if (ready) {
      return serveScreenRequests(request => {
        if (request.screen === 'TaskEditor') {
          navigation.dispatch(
            StackActions.push('TaskEditor', {taskId: request.taskId}),
          );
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
      theme={theme}
      linking={linking}
      documentTitle={{formatter: () => t('appName')}}
      onReady={() => setReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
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
