import {useRef, useState, type ReactNode} from 'react';
import type {z} from 'zod';
import {useTranslation} from '../../i18n/useTranslation';
import {Button} from '../basics/Button';
import {ConfirmSheet} from './ConfirmSheet';
import {DiscardSheet} from './DiscardSheet';
import {Sheet} from './Sheet';
import {TextField} from '../forms/TextField';

interface NameSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  initial?: string;
  schema: z.ZodString;
  /** Resolves false to keep the sheet open, with what was typed. */
  onSave(name: string): Promise<boolean>;
  /** Offers deletion, and asks first. */
  removal?: {question: string; onConfirm(): void};
  onClose(): void;
  /** Further fields. */
  children?: ReactNode;
}

/** A small form that names something. It asks before dropping typed text. */
export function NameSheet({
  title,
  subtitle,
  label,
  initial = '',
  schema,
  onSave,
  removal,
  onClose,
  children,
}: NameSheetProps) {
  const {t} = useTranslation();
  const [name, setName] = useState(initial);
  const [tried, setTried] = useState(false);
  const [asking, setAsking] = useState<'discard' | 'delete' | null>(null);
  const saving = useRef(false);
  const valid = schema.safeParse(name).data;
  const {length} = name.trim();

  async function save() {
    setTried(true);
    if (valid !== undefined && !saving.current) {
      saving.current = true;
      if (await onSave(valid)) {
        onClose();
      } else {
        saving.current = false;
      }
    }
  }

  function errorText() {
    if (length === 0) {
      return tried ? t('naming.required') : null;
    }
    return valid === undefined
      ? t('common.tooLong', {limit: schema.maxLength, length})
      : null;
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={name.trim() === initial ? onClose : () => setAsking('discard')}>
      <TextField
        label={label}
        value={name}
        onChangeText={setName}
        error={errorText()}
        autoFocus={initial === ''}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {children}
      <Button label={t('common.save')} onPress={save} />
      {removal && (
        <Button
          look="danger"
          label={t('common.delete')}
          onPress={() => setAsking('delete')}
        />
      )}
      {asking === 'discard' && (
        <DiscardSheet onDiscard={onClose} onClose={() => setAsking(null)} />
      )}
      {asking === 'delete' && removal && (
        <ConfirmSheet
          danger
          title={removal.question}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            onClose();
            removal.onConfirm();
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </Sheet>
  );
}
