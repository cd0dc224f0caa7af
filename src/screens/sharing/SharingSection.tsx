import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {Section} from '../../components/layout/Section';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {isJoined} from '../../domain/access';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import type {Row} from '../../model/entities';
import type {Member} from '../../model/project';
import {useMembers} from '../../queries/members';
import {useAppSelector, useServices} from '../../queries/useStore';
import {selectAccess} from '../../store/selectors';
import {CloudFailure} from '../account/CloudFailure';
import {InviteButton} from './InviteButton';
import {MemberRow} from './MemberRow';
import {OpenInvitesSheet} from './OpenInvitesSheet';
import {ProjectExits} from './ProjectExits';

interface SharingSectionProps {
  project: Row<'project'>;
}

export function SharingSection({project}: SharingSectionProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const access = useAppSelector(selectAccess);
  const signedIn = useAppSelector(state => state.account.account !== null);
  const lost = useAppSelector(state =>
    state.account.sync.lost.some(({id}) => id === project.id),
  );
  const members = useMembers(project.id);
  const {failure, send} = useSending();
  const [removing, setRemoving] = useState<Member>();
  const [listing, setListing] = useState(false);
  const owns = !isJoined(project, access);
  const manages = owns && project.shared && signedIn && !lost;

  return (
    <Section title={t('sharing.members')}>
      {!project.shared && (
        <AppText variant="label" tone="muted">
          {t('sharing.pitch')}
        </AppText>
      )}
      {project.shared && !signedIn && (
        <Banner
          text={t('sharing.signedOut')}
          action={{
            label: t('account.submit.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {lost && (
        <Banner
          kind="warning"
          text={t(owns ? 'sharing.lostOwn' : 'sharing.lostJoined')}
        />
      )}
      {members?.map(member => {
        const isMe = member.userId === access.userId;
        return (
          <MemberRow
            key={member.id}
            member={member}
            isMe={isMe}
            onRemove={manages && !isMe ? () => setRemoving(member) : undefined}
          />
        );
      })}
      <CloudFailure failure={failure} />
      {owns && (lost || !project.archived) && (
        <InviteButton project={project} lost={lost} />
      )}
      {manages && (
        <Button
          look="plain"
          label={t('sharing.invites.title')}
          onPress={() => setListing(true)}
        />
      )}
      {project.shared && (
        <ProjectExits
          projectId={project.id}
          owns={owns}
          signedIn={signedIn}
          lost={lost}
        />
      )}
      {listing && (
        <OpenInvitesSheet project={project} onClose={() => setListing(false)} />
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
