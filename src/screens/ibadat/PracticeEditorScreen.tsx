import type {ScreenProps} from '../../hooks/useAppNavigation';
import {usePractices} from '../../queries/practices';
import {MissingPractice} from './MissingPractice';
import {PracticeForm} from './PracticeForm';

export function PracticeEditorScreen({route}: ScreenProps<'PracticeEditor'>) {
  const practiceId = route.params?.practiceId;
  const live = usePractices();
  const practice = live.data?.find(each => each.id === practiceId);
  return live.data && (practice || !practiceId) ? (
    <PracticeForm key={practiceId} practice={practice} taken={live.data} />
  ) : (
    <MissingPractice live={live} />
  );
}
