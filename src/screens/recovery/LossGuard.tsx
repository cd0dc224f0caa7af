import {useState, type ReactNode} from 'react';
import {Button} from '../../components/basics/Button';
import {useTranslation} from '../../i18n/useTranslation';
import {useServices} from '../../queries/useStore';
import {ImportBackupButton} from '../backup/ImportBackupButton';
import {TroublePage} from './TroublePage';

interface LossGuardProps {
  children: ReactNode;
}

/** Names a lost database before the empty planner shows, and offers an import. */
export function LossGuard({children}: LossGuardProps) {
  const {t} = useTranslation();
  const {databaseLoss} = useServices();
  const [untold, setUntold] = useState(databaseLoss.untold);

  function goOn() {
    databaseLoss.told();
    setUntold(false);
  }

  return untold ? (
    <TroublePage trouble="lost">
      <ImportBackupButton look="outlined" onImported={goOn} />
      <Button look="plain" label={t('recovery.lost.goOn')} onPress={goOn} />
    </TroublePage>
  ) : (
    children
  );
}
