import {useCallback} from 'react';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {INVITE_DAYS} from '../../model/api/sharing';
import {reportError} from '../../services/errorLog';
import {askForNotifications} from '../../store/reminders/permission';
import {CloudFailure} from '../account/CloudFailure';
import {useRequest, useSending} from '../../hooks/useRequest';

interface InvitationProps {
  token: string;
}

/** What a signed-in user is invited to. Looking does not use the invite up. */
export function Invitation({token}: InvitationProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {api, cloud} = useServices();
  const answer = useRequest(
    useCallback(() => api.readInvite({params: {token}}), [api, token]),
  );
  const {busy, failure, send} = useSending();
  const project = answer.data;

  const join = () =>
    send(async () => {
      // A browser asks only in direct answer to a tap.
      dispatch(askForNotifications()).catch(error =>
        reportError('ask for notifications', error),
      );
      navigation.replace('ProjectDetail', {projectId: await cloud.join(token)});
    });

  if (
    [answer.failure, failure].some(
      each => each === 'inviteExpired' || each === 'invalid',
    )
  ) {
    return (
      <EmptyState
        icon="link-variant-off"
        title={t('join.expired')}
        text={t('join.expiredText', {days: INVITE_DAYS})}
      />
    );
  }
  if (!project) {
    return answer.failure ? (
      <CloudFailure {...answer} />
    ) : (
      <Pending live={{data: undefined, failed: false, retry: answer.retry}} />
    );
  }
  return (
    <>
      <EmptyState
        icon="account-group-outline"
        title={project.name}
        text={
          project.joined
            ? t('join.already')
            : t('join.invitedBy', {name: project.ownerName})
        }
      />
      <CloudFailure failure={failure} />
      <Button
        label={t(project.joined ? 'join.open' : 'join.join')}
        busy={busy}
        onPress={join}
      />
    </>
  );
}
