import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../queries/useStore';
import {INVITE_DAYS} from '../../model/api/sharing';
import type {Project} from '../../model/project';
import {reportError} from '../../services/errorLog';
import {askForNotifications} from '../../store/reminders/permission';
import {selectAccess} from '../../store/selectors';
import {CloudFailure} from '../account/CloudFailure';
import {Handout} from '../account/Handout';
import {useSending} from '../../hooks/useRequest';

interface InviteButtonProps {
  project: Project;
  /** The server has lost it. Sharing it again needs no Premium. */
  lost: boolean;
}

/** Leads through Premium and sign-in, as far as they are missing, to a link. */
export function InviteButton({project, lost}: InviteButtonProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const {premium} = useAppSelector(selectAccess);
  const signedIn = useAppSelector(state => state.account.account !== null);
  const label = project.shared ? 'sharing.invite' : 'sharing.share';
  const {busy, failure, send} = useSending();
  const [link, setLink] = useState<string>();

  function invite() {
    if (!premium && !lost) {
      navigation.navigate('Paywall', {feature: 'sharing'});
    } else if (!signedIn) {
      navigation.navigate('SignIn');
    } else {
      dispatch(askForNotifications()).catch(error =>
        reportError('ask for notifications', error),
      );
      send(async () => setLink(await cloud.invite(project.id)));
    }
  }

  return (
    <>
      <CloudFailure failure={failure} />
      <Button
        look="outlined"
        icon="account-plus-outline"
        label={t(lost ? 'sharing.shareAgain' : label)}
        busy={busy}
        onPress={invite}
      />
      {link && (
        <Sheet
          title={t('sharing.link.title')}
          subtitle={project.name}
          onClose={() => setLink(undefined)}>
          <AppText>{t('sharing.link.text', {days: INVITE_DAYS})}</AppText>
          <Handout
            text={link}
            variant="small"
            message={t('sharing.link.message', {project: project.name, link})}
            shareLabel={t('sharing.link.share')}
            copyLabel={t('sharing.link.copy')}
          />
        </Sheet>
      )}
    </>
  );
}
