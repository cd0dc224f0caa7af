import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext, useId, useLayoutEffect, useState} from 'react';
import {useInSight} from '../../hooks/useInSight';
import {SheetContent, type SheetProps} from './SheetContent';
import {ClosingContext, SheetsContext} from './sheetContext';

export type {SheetProps};

/**
 * A bottom sheet, open for as long as it is rendered, also from inside another.
 * `SheetHost` draws it, so its children see the store, the theme and the
 * screen's navigation, but no context that the screen itself provides.
 */
export function Sheet(props: SheetProps) {
  const id = useId();
  const sheets = useContext(SheetsContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const parentClosing = useContext(ClosingContext);
  const hidden = !useInSight();
  const [failure, setFailure] = useState<{error: unknown}>();
  if (!sheets) {
    throw new Error('A Sheet needs a SheetHost above it');
  }
  if (failure) {
    throw failure.error;
  }

  useLayoutEffect(() => {
    if (!parentClosing) {
      sheets.show(id, {
        title: props.title,
        hidden,
        onClose: props.onClose,
        onError: error => setFailure({error}),
        content: (
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <SheetContent {...props} />
            </NavigationRouteContext>
          </NavigationContext>
        ),
      });
      // An update shows it again before anything is drawn.
      return () => sheets.close(id);
    }
  }, [sheets, id, props, hidden, navigation, route, parentClosing]);
  return null;
}
