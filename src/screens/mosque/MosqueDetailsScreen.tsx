import {useCallback} from 'react';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {showToast} from '../../store/toast/slice';
import {AdminList} from './AdminList';
import {AdminOnly} from './AdminOnly';
import {MosqueForm} from './MosqueForm';
import {RequestState} from './RequestState';
import {useRequest} from '../../hooks/useRequest';

function Details({id}: {id: string}) {
  const {t} = useTranslation();
  const {api} = useServices();
  const dispatch = useAppDispatch();
  const answer = useRequest(
    useCallback(() => api.getMosque({params: {id}}), [api, id]),
  );
  return answer.data ? (
    <>
      <MosqueForm
        mosque={answer.data}
        onSaved={() => dispatch(showToast({text: t('mosqueAdmin.saved')}))}
      />
      <AdminList mosqueId={id} />
    </>
  ) : (
    <RequestState answer={answer} />
  );
}

export function MosqueDetailsScreen({route}: ScreenProps<'MosqueDetails'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const id = route.params?.mosqueId;
  return (
    <AdminOnly>
      <Screen title={t(id ? 'mosqueAdmin.details' : 'mosqueAdmin.add')}>
        {id ? (
          <Details id={id} />
        ) : (
          <MosqueForm
            onSaved={mosque =>
              navigation.replace('Timetable', {mosqueId: mosque.id})
            }
          />
        )}
      </Screen>
    </AdminOnly>
  );
}
