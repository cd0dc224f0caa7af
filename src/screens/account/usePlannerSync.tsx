import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useServices} from '../../queries/useStore';
import {useSending} from '../../hooks/useRequest';
import {CloudFailure} from './CloudFailure';

/**
 * Turns "Sync my planner" on or off. If the device holds another person's
 * planner, `question` is a sheet that asks what to do, and `onSettled` waits.
 */
export function usePlannerSync(onSettled?: () => void) {
  const {t} = useTranslation();
  const {cloud} = useServices();
  const {busy, failure, send} = useSending();
  const [email, setEmail] = useState<string>();

  function close() {
    setEmail(undefined);
    onSettled?.();
  }

  async function choose(on: boolean) {
    const other = await cloud.syncPlanner(on);
    return other ? setEmail(other) : close();
  }

  const question = email !== undefined && (
    <Sheet title={t('account.otherPlanner.title')} onClose={close}>
      <AppText>{t('account.otherPlanner.text', {email})}</AppText>
      <CloudFailure failure={failure} />
      <Button label={t('account.otherPlanner.keep')} onPress={close} />
      <Button
        look="danger"
        label={t('account.otherPlanner.replace')}
        busy={busy}
        onPress={() => send(() => cloud.replacePlanner().then(close))}
      />
    </Sheet>
  );
  return {choose, question};
}
