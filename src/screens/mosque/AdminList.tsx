import {useCallback, useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Icon} from '../../components/basics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {TextField} from '../../components/forms/TextField';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useServices} from '../../queries/useStore';
import {addressSchema} from '../../model/api/accounts';
import {selectUserId} from '../../store/selectors';
import {RemoveMosque} from './RemoveMosque';
import {FailureBanner, RequestState} from './RequestState';
import {useRequest, useSending} from '../../hooks/useRequest';

export function AdminList({mosqueId: id}: {mosqueId: string}) {
  const {t} = useTranslation();
  const {api} = useServices();
  const navigation = useAppNavigation();
  const ownId = useAppSelector(selectUserId);
  const {busy, failure, send} = useSending();
  const [typed, setTyped] = useState('');
  const [invalid, setInvalid] = useState(false);
  const [leaving, setLeaving] = useState<{userId: string; name: string}>();
  const answer = useRequest(
    useCallback(() => api.getMosqueAdmins({params: {id}}), [api, id]),
  );

  function add() {
    const email = addressSchema.safeParse(typed).data;
    setInvalid(!email);
    if (email) {
      send(async () => {
        await api.addMosqueAdmin({params: {id}, body: {email}});
        setTyped('');
        answer.retry();
      });
    }
  }

  const dismiss = (userId: string) =>
    send(async () => {
      await api.removeMosqueAdmin({params: {id, userId}});
      if (userId === ownId) {
        navigation.goBack();
      } else {
        answer.retry();
      }
    });

  return (
    <Section title={t('mosqueAdmin.admins')}>
      <RequestState answer={answer} />
      {answer.data?.map((admin, _index, all) => (
        <ListRow
          key={admin.userId}
          icon="account-outline"
          title={admin.name}
          detail={admin.email}
          end={all.length > 1 && <Icon name="close" tone="muted" />}
          onPress={() => setLeaving(admin)}
        />
      ))}
      <TextField
        label={t('mosqueAdmin.email')}
        hint={t('mosqueAdmin.emailHint')}
        error={invalid ? t('mosqueAdmin.badEmail') : null}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FailureBanner failure={failure} />
      <Button
        look="outlined"
        label={t('mosqueAdmin.addAdmin')}
        busy={busy}
        onPress={add}
      />
      {answer.data?.length === 1 && <RemoveMosque id={id} />}
      {leaving && (
        <ConfirmSheet
          danger
          title={t('mosqueAdmin.removeTitle', {name: leaving.name})}
          text={t('mosqueAdmin.removeText')}
          confirmLabel={t('mosque.remove')}
          onConfirm={() => dismiss(leaving.userId)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Section>
  );
}
