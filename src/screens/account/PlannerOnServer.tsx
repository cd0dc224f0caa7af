import {useCallback, useState} from 'react';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {useRequest, useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {useServices} from '../../queries/useStore';
import {CloudFailure} from './CloudFailure';

/** Warns of a planner that only the server has, and offers to fetch it. */
export function PlannerOnServer() {
  const {t} = useTranslation();
  const {api, cloud} = useServices();
  const answer = useRequest(useCallback(() => api.readAccount({}), [api]));
  const {busy, failure, send} = useSending();
  const [fetched, setFetched] = useState(false);

  if (fetched) {
    return <Banner text={t('account.remove.fetched')} />;
  }
  // Until the server says that it has none, there may be one to lose.
  return answer.data?.hasPlanner === false ? null : (
    <>
      <Banner kind="warning" text={t('account.remove.onServer')} />
      <CloudFailure failure={failure} />
      <Button
        look="outlined"
        icon="cloud-download-outline"
        label={t('account.remove.fetch')}
        busy={busy}
        onPress={() =>
          send(() => cloud.fetchPlanner().then(() => setFetched(true)))
        }
      />
    </>
  );
}
