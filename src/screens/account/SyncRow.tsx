import {Banner} from '../../components/basics/Banner';
import {Icon} from '../../components/basics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useFormat, useServices} from '../../queries/useStore';
import type {SyncStatus} from '../../services/sync/syncStatus';
import {CloudFailure} from './CloudFailure';

const ICONS = {
  done: 'cloud-check-outline',
  sharedDone: 'cloud-check-outline',
  incomplete: 'cloud-alert-outline',
  busy: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
} as const;

/** The failures that another try will not mend. */
const LASTING: SyncStatus['failure'][] = [
  'appTooOld',
  'serverTooOld',
  'storage',
];

function summaryOf(sync: SyncStatus, syncsPlanner: boolean) {
  if (sync.phase === 'backingOff') {
    return sync.failure === 'offline' ? 'offline' : 'failed';
  }
  if (sync.phase !== 'upToDate') {
    return 'busy';
  }
  if (sync.rejected + sync.unreadable + sync.lost.length > 0) {
    return 'incomplete';
  }
  return syncsPlanner ? 'done' : 'sharedDone';
}

/** Sync's state, and whatever stands in its way. A tap syncs at once. */
export function SyncRow() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const {sync, account} = useAppSelector(state => state.account);
  const {send} = useSending();
  const idle =
    sync.syncedAt === null
      ? t('account.sync.nothingWaits')
      : t('account.sync.at', {time: format.time(sync.syncedAt)});
  const summary = summaryOf(sync, account?.planner ?? false);

  return (
    <>
      <ListRow
        icon={ICONS[summary]}
        title={t(`account.sync.${summary}`)}
        detail={
          sync.pending > 0
            ? t('account.sync.waiting', {count: sync.pending})
            : idle
        }
        end={<Icon name="refresh" tone="muted" />}
        onPress={() => send(cloud.retrySync)}
      />
      {sync.failure && LASTING.includes(sync.failure) && (
        <CloudFailure failure={sync.failure} />
      )}
      {(['rejected', 'unreadable'] as const).map(
        trouble =>
          sync[trouble] > 0 && (
            <Banner
              key={trouble}
              kind="warning"
              text={t(`account.sync.${trouble}`, {count: sync[trouble]})}
            />
          ),
      )}
      {sync.lost.map(({id, name}) => (
        <Banner
          key={id}
          kind="warning"
          text={t('account.sync.lost', {name})}
          action={{
            label: t('join.open'),
            onPress: () =>
              navigation.navigate('ProjectDetail', {projectId: id}),
          }}
        />
      ))}
    </>
  );
}
