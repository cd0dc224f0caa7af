import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useServices} from '../../queries/useStore';
import {AdminOnly} from './AdminOnly';
import {RequestState} from './RequestState';
import {useMosqueDetail} from './useMosqueDetail';
import {useRequest} from '../../hooks/useRequest';

function MosqueList() {
  const {t} = useTranslation();
  const {api} = useServices();
  const navigation = useAppNavigation();
  const detailOf = useMosqueDetail();
  const answer = useRequest(useCallback(() => api.myMosques({}), [api]));

  return (
    <>
      <RequestState answer={answer} />
      {answer.data?.length === 0 && (
        <EmptyState
          icon="mosque"
          title={t('mosqueAdmin.noneTitle')}
          text={t('mosqueAdmin.noneText')}
        />
      )}
      {answer.data?.map(({id: mosqueId, ...mosque}) => (
        <Card key={mosqueId} role="group" aria-label={mosque.name}>
          <AppText variant="subheading" tone="heading">
            {mosque.name}
          </AppText>
          <AppText variant="small" tone="muted">
            {detailOf({id: mosqueId, ...mosque})}
          </AppText>
          <ListRow
            icon="table-edit"
            title={t('timetable.title')}
            onPress={() => navigation.navigate('Timetable', {mosqueId})}
          />
          <ListRow
            icon="account-multiple-outline"
            title={t('mosqueAdmin.details')}
            onPress={() => navigation.navigate('MosqueDetails', {mosqueId})}
          />
        </Card>
      ))}
      {answer.data && (
        <Button
          look={answer.data.length > 0 ? 'outlined' : 'filled'}
          icon="plus"
          label={t('mosqueAdmin.add')}
          onPress={() => navigation.navigate('MosqueDetails')}
        />
      )}
    </>
  );
}

export function MyMosquesScreen() {
  const {t} = useTranslation();
  // The list is asked for anew on each return to it.
  const focused = useIsFocused();
  return (
    <AdminOnly>
      <Screen title={t('mosqueAdmin.title')}>
        {focused && <MosqueList />}
      </Screen>
    </AdminOnly>
  );
}
