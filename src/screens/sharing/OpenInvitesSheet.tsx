import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Pending} from '../../components/layout/Pending';
import {Sheet} from '../../components/sheets/Sheet';
import {DAY} from '../../domain/time/dates';
import {dateAt} from '../../domain/time/zones';
import {useRequest, useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {INVITE_DAYS} from '../../model/api/sharing';
import type {Project} from '../../model/project';
import {useFormat, useServices} from '../../queries/useStore';
import {space} from '../../theme';
import {CloudFailure} from '../account/CloudFailure';

interface OpenInvitesSheetProps {
  project: Project;
  onClose(): void;
}

/** The server keeps no link, only its hash, so each is known by when it was made. */
export function OpenInvitesSheet({project, onClose}: OpenInvitesSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {api} = useServices();
  const {id} = project;
  const answer = useRequest(
    useCallback(() => api.listInvites({params: {id}}), [api, id]),
  );
  const {failure, send} = useSending();

  const revoke = (inviteId: string) =>
    send(() => api.revokeInvite({params: {id, inviteId}}).then(answer.retry));
  const dateOf = (instant: number) =>
    format.date(dateAt(instant, format.timeZone), 'short');

  return (
    <Sheet
      title={t('sharing.invites.title')}
      subtitle={project.name}
      onClose={onClose}>
      <CloudFailure {...answer} />
      <CloudFailure failure={failure} />
      {!answer.data && !answer.failure && (
        <Pending live={{data: undefined, failed: false, retry: answer.retry}} />
      )}
      {answer.data?.length === 0 && (
        <AppText>{t('sharing.invites.none')}</AppText>
      )}
      {answer.data?.map(({id: inviteId, expiresAt}) => {
        const madeAt = expiresAt - INVITE_DAYS * DAY;
        return (
          <View key={inviteId} style={styles.row}>
            <View style={styles.words}>
              <AppText>
                {t('sharing.invites.made', {
                  date: dateOf(madeAt),
                  time: format.time(madeAt),
                })}
              </AppText>
              <AppText variant="small" tone="muted">
                {t('sharing.invites.until', {date: dateOf(expiresAt)})}
              </AppText>
            </View>
            <Button
              look="plain"
              label={t('sharing.invites.revoke')}
              onPress={() => revoke(inviteId)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  words: {flexGrow: 1},
});
