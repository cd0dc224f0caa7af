import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import watchRenders from '../../../testing/watchRenders';
import {SheetHost} from '../sheets/SheetHost';

const Stack = createNativeStackNavigator();
const ROUNDS_OF_READS = 4;

/** Lets the database answer, and the screens draw what it said. */
export async function settle() {
  for (let round = 0; round < ROUNDS_OF_READS; round++) {
    await act(() => new Promise(resolve => setTimeout(resolve)));
  }
}

/**
 * Draws screens, given by route name, on a planner from `openPlanner`. The
 * first is shown, with `params`. Gives the navigator.
 */
export async function showOnPhone({store}, screens, params?) {
  const navigation = {current: null};
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <SheetHost>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              {Object.entries(screens).map(([name, screen], index) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={screen}
                  initialParams={index === 0 ? params : undefined}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </SheetHost>
      </Provider>
    </GestureHandlerRootView>,
  );
  await settle();
  return navigation.current;
}

/** What an action renders until all is quiet. `of` gives each render's props. */
export async function countRenders(action) {
  const all = await watchRenders(async () => {
    await act(async () => action());
    await settle();
  });
  return {
    all,
    of: name => all.filter(each => each.name === name).map(each => each.props),
  };
}
