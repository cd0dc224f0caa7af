import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {ScreenProps} from '../hooks/useAppNavigation';
import {TaskEditorScreen} from '../screens/editor/TaskEditorScreen';

/** Only the editor has drags, so their libraries load with it. */
export function EditorRoute(props: ScreenProps<'TaskEditor'>) {
  return (
    <GestureHandlerRootView>
      <TaskEditorScreen {...props} />
    </GestureHandlerRootView>
  );
}
