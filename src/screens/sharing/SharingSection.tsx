import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Section} from '../../components/layout/Section';
import {isJoined} from '../../domain/access';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector, useServices} from '../../queries/useStore';
import type {Row} from '../../model/entities';
import type {Member} from '../../model/project';
import {selectAccess} from '../../store/selectors';
import {CloudFailure} from '../account/CloudFailure';
import {useSending} from '../../hooks/useRequest';
import {InviteButton} from './InviteButton';
import {MemberRow} from './MemberRow';
import {useMembers} from '../../queries/members';

interface SharingSectionProps {
  project: Row<'project'>;
}

export function SharingSection({project}: SharingSectionProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const access = useAppSelector(selectAccess);
  const members = useMembers(project.id);
  const {busy, failure, send} = useSending();
  const [removing, setRemoving] = useState<Member>();
  const [exiting, setExiting] = useState(false);
  const {userId} = access;
  const owns = !isJoined(project, access);
  const me = members?.find(member => member.userId === userId);
  // It is shared, but not with whoever is signed in now.
  const detached = project.shared && !owns && members !== undefined && !me;
  const exit = me ? 'leave' : 'forget';

  const onExit = () =>
    send(async () => {
      await (me
        ? cloud.removeMember(project.id, me.userId)
        : cloud.forget(project.id));
      navigation.popTo('Home', {screen: 'Projects'});
    });

  return (
    <Section title={t('sharing.members')}>
      {!project.shared && (
        <AppText variant="label" tone="muted">
          {t('sharing.pitch')}
        </AppText>
      )}
      {detached && (
        <Banner
          text={t(userId ? 'sharing.otherAccount' : 'sharing.signedOut')}
          action={
            userId
              ? undefined
              : {
                  label: t('account.submit.signIn'),
                  onPress: () => navigation.navigate('SignIn'),
                }
          }
        />
      )}
      {members?.map(member => (
        <MemberRow
          key={member.id}
          member={member}
          isMe={member === me}
          onRemove={
            owns && member !== me ? () => setRemoving(member) : undefined
          }
        />
      ))}
      <CloudFailure failure={failure} />
      {owns && !project.archived && <InviteButton project={project} />}
      {!owns && members && (
        <Button
          look="danger"
          label={t(`sharing.${exit}.title`)}
          busy={busy}
          onPress={() => setExiting(true)}
        />
      )}
      {exiting && (
        <ConfirmSheet
          danger
          title={t(`sharing.${exit}.title`)}
          text={t(`sharing.${exit}.text`)}
          confirmLabel={t(`sharing.${exit}.confirm`)}
          onConfirm={onExit}
          onClose={() => setExiting(false)}
        />
      )}
      {removing && (
        <ConfirmSheet
          danger
          title={t('sharing.remove.title', {name: removing.name})}
          text={t('sharing.remove.text')}
          confirmLabel={t('sharing.remove.confirm')}
          onConfirm={() =>
            send(() => cloud.removeMember(project.id, removing.userId))
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}
