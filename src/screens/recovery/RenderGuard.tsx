import {Component, type ReactNode} from 'react';
import {Button} from '../../components/basics/Button';
import {useTranslation} from '../../i18n/useTranslation';
import {ExportBackupButton} from '../backup/ExportBackupButton';
import {useAppDispatch} from '../../queries/useStore';
import {forgetAddress} from '../../services/device/address';
import {reportError} from '../../services/errorLog';
import {exportBackup} from '../../store/backup/exportBackup';
import {LossGuard} from './LossGuard';
import {TroublePage} from './TroublePage';

interface RenderGuardProps {
  children: ReactNode;
}

interface GuardState {
  failure: {error: unknown} | null;
}

interface WaysOutProps {
  error: unknown;
  onRetry(): void;
}

function WaysOut({error, onRetry}: WaysOutProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <TroublePage trouble="render" error={error}>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button
        look="outlined"
        label={t('recovery.toToday')}
        onPress={() => {
          forgetAddress();
          onRetry();
        }}
      />
      <ExportBackupButton collect={() => dispatch(exportBackup())} />
    </TroublePage>
  );
}

/** Keeps a failed render from leaving a blank page. */
export class RenderGuard extends Component<RenderGuardProps, GuardState> {
  state: GuardState = {failure: null};

  static getDerivedStateFromError(error: unknown): GuardState {
    return {failure: {error}};
  }

  componentDidCatch(error: unknown) {
    reportError('render', error);
  }

  retry = () => this.setState({failure: null});

  render() {
    const {failure} = this.state;
    return failure ? (
      <WaysOut error={failure.error} onRetry={this.retry} />
    ) : (
      <LossGuard>{this.props.children}</LossGuard>
    );
  }
}
