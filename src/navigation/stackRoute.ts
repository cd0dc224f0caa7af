import type {ComponentType} from 'react';
import type {Routes, ScreenProps} from '../hooks/useAppNavigation';

/** Screens by name, each with its path in links and in the browser's address. */
export type StackRoutes = {
  [Name in keyof Routes]?: {
    path: string;
    screen: ComponentType<ScreenProps<Name>>;
  };
};
