import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useServices} from '../../queries/useStore';
import {selectUserId} from '../../store/selectors';
import {CloudFailure} from '../account/CloudFailure';

interface ProjectExitsProps {
  projectId: string;
  owns: boolean;
  signedIn: boolean;
  /** Whether the server lacks the project, or the user's place in it. */
  lost: boolean;
}

type Exit = 'keep' | 'leave' | 'forget';

function exitsOf({owns, signedIn, lost}: ProjectExitsProps): Exit[] {
  if (owns) {
    // A device that is signed out cannot know whether the account still exists.
    return lost || !signedIn ? ['keep'] : [];
  }
  if (lost) {
    return ['keep', 'forget'];
  }
  return [signedIn ? 'leave' : 'forget'];
}

/** The ways in which a shared project can stop being one on this device. */
export function ProjectExits(props: ProjectExitsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const userId = useAppSelector(selectUserId);
  const {busy, failure, send} = useSending();
  const [chosen, setChosen] = useState<Exit>();
  const {projectId} = props;

  async function take(exit: Exit) {
    if (exit === 'keep') {
      navigation.replace('ProjectDetail', {
        projectId: await cloud.keepAsOwn(projectId),
      });
      return;
    }
    await (exit === 'leave' && userId
      ? cloud.removeMember(projectId, userId)
      : cloud.forget(projectId));
    navigation.popTo('Home', {screen: 'Projects'});
  }

  return (
    <>
      <CloudFailure failure={failure} />
      {exitsOf(props).map(exit => (
        <Button
          key={exit}
          look={exit === 'keep' ? 'outlined' : 'danger'}
          label={t(`sharing.${exit}.title`)}
          busy={busy}
          onPress={() => setChosen(exit)}
        />
      ))}
      {chosen && (
        <ConfirmSheet
          danger={chosen !== 'keep'}
          title={t(`sharing.${chosen}.title`)}
          text={t(`sharing.${chosen}.text`)}
          confirmLabel={t(`sharing.${chosen}.confirm`)}
          onConfirm={() => send(() => take(chosen))}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
