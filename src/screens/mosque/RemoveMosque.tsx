import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {goBackOrHome, useAppNavigation} from '../../hooks/useAppNavigation';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {useServices} from '../../queries/useStore';
import {FailureBanner} from './RequestState';

export function RemoveMosque({id}: {id: string}) {
  const {t} = useTranslation();
  const {api} = useServices();
  const navigation = useAppNavigation();
  const {busy, failure, send} = useSending();
  const [asking, setAsking] = useState(false);

  const remove = () =>
    send(async () => {
      await api.deleteMosque({params: {id}});
      goBackOrHome(navigation);
    });

  return (
    <>
      <FailureBanner failure={failure} />
      <Button
        look="danger"
        label={t('mosqueAdmin.removeMosque')}
        busy={busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          danger
          title={t('mosqueAdmin.removeMosque')}
          text={t('mosqueAdmin.removeMosqueText')}
          confirmLabel={t('mosque.remove')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
