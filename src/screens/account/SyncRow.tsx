import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/basics/Banner';
import {Icon} from '../../components/basics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {useAppSelector, useFormat, useServices} from '../../queries/useStore';
import type {SyncStatus} from '../../services/sync/syncStatus';

const ICONS = {
  done: 'cloud-check-outline',
  busy: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
} as const;

function phaseOf({busy, failure, pending, syncedAt}: SyncStatus) {
  if (failure && !busy) {
    return failure === 'offline' ? 'offline' : 'failed';
  }
  return busy || pending > 0 || syncedAt === null ? 'busy' : 'done';
}

/** Sync's state. A tap syncs at once. */
export function SyncRow() {
  const {t} = useTranslation();
  const format = useFormat();
  const {cloud} = useServices();
  const sync = useAppSelector(state => state.account.sync);
  const phase = phaseOf(sync);
  const idle =
    phase === 'done' && sync.syncedAt !== null
      ? t('account.sync.at', {time: format.time(sync.syncedAt)})
      : t('account.sync.nothingWaits');
  return (
    <>
      <ListRow
        icon={ICONS[phase]}
        title={t(`account.sync.${phase}`)}
        detail={
          sync.pending > 0
            ? t('account.sync.waiting', {count: sync.pending})
            : idle
        }
        end={<Icon name="refresh" tone="muted" />}
        onPress={cloud.retrySync}
      />
      {sync.rejected > 0 && (
        <Banner
          kind="warning"
          text={t('account.sync.rejected', {count: sync.rejected})}
        />
      )}
    </>
  );
}
