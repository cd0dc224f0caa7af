import {useState} from 'react';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import {
  PICKER_IS_DIALOG,
  SystemPicker,
} from '../../services/device/SystemPicker';
import {Button} from '../basics/Button';
import {Sheet} from './Sheet';

interface PickerSheetProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onPick(value: string): void;
  onClose(): void;
}

/** The platform's date or time picker. Closes itself, then calls `onPick`. */
export function PickerSheet({
  mode,
  title,
  value,
  onPick,
  onClose,
}: PickerSheetProps) {
  const {t} = useTranslation();
  const {tag, twelveHours} = useFormat();
  const [picked, setPicked] = useState(value);
  const finish = (result: string) => {
    onClose();
    onPick(result);
  };
  const picker = (
    <SystemPicker
      mode={mode}
      value={picked}
      label={title}
      languageTag={tag}
      twelveHours={twelveHours}
      onChange={PICKER_IS_DIALOG ? finish : setPicked}
      onDismiss={onClose}
    />
  );
  return PICKER_IS_DIALOG ? (
    picker
  ) : (
    <Sheet title={title} onClose={onClose}>
      {picker}
      <Button label={t('common.done')} onPress={() => finish(picked)} />
    </Sheet>
  );
}
