import {Button} from '../../../components/basics/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {useTranslation} from '../../../i18n/useTranslation';

interface LeaveSheetProps {
  onSave(): void;
  onDiscard(): void;
  onStay(): void;
}

export function LeaveSheet({onSave, onDiscard, onStay}: LeaveSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('editor.leaveTitle')} onClose={onStay}>
      <Button label={t('common.save')} onPress={onSave} />
      <Button look="danger" label={t('editor.discard')} onPress={onDiscard} />
      <Button look="plain" label={t('editor.keepEditing')} onPress={onStay} />
    </Sheet>
  );
}
