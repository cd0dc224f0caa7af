import {BadgesScreen} from '../../screens/badges/BadgesScreen';
import {PracticeEditorScreen} from '../../screens/ibadat/PracticeEditorScreen';
import {PracticeScreen} from '../../screens/ibadat/PracticeScreen';
import {ReviewScreen} from '../../screens/review/ReviewScreen';
import type {StackRoutes} from '../stackRoute';

declare module '../../hooks/useAppNavigation' {
  interface Routes {
    Practice: {practiceId: string};
    /** Without `practiceId` it makes a practice. */
    PracticeEditor: {practiceId?: string} | undefined;
  }
}

export const worshipRoutes: StackRoutes = {
  Practice: {path: 'practice/:practiceId', screen: PracticeScreen},
  PracticeEditor: {path: 'edit-practice', screen: PracticeEditorScreen},
  Badges: {path: 'badges', screen: BadgesScreen},
  Review: {path: 'review', screen: ReviewScreen},
};
