import {useState} from 'react';
import type {OptionRowProps} from '../../../components/forms/OptionRow';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import type {OwnDays} from '../../../domain/series/endSeries';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppDispatch, useFormat} from '../../../queries/useStore';
import {findOwnDays, type Scope} from '../../../store/tasks/edit';

interface Heading {
  title: string;
  subtitle?: string;
}

interface Question<T> extends Heading {
  options: (Omit<OptionRowProps, 'chosen' | 'onPress'> & {value: T})[];
}

const DAYS_NAMED = 3;

/**
 * Questions to await, one after another. If the user closes one or declines,
 * its promise never settles, so the action that asked ends there.
 */
export function useQuestions() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<Question<() => void> | null>(null);

  function ask<T>({options, ...heading}: Question<T | null>): Promise<T> {
    return new Promise(resolve =>
      setOpen({
        ...heading,
        options: options.map(({value, ...option}) => ({
          ...option,
          value: () => value !== null && resolve(value),
        })),
      }),
    );
  }

  const confirm = ({
    yes,
    no,
    danger,
    ...heading
  }: Heading & {yes: string; no: string; danger?: boolean}) =>
    ask<true>({
      ...heading,
      options: [
        {value: true, label: yes, danger},
        {value: null, label: no},
      ],
    });

  const askScope = ({
    danger,
    details,
    ...heading
  }: Heading & {danger?: boolean; details?: Partial<Record<Scope, string>>}) =>
    ask<Scope>({
      ...heading,
      options: (['one', 'following'] as const).map(value => ({
        value,
        danger,
        label: t(`editor.scopes.${value}`),
        detail: details?.[value],
        icon: value === 'one' ? 'calendar-today' : 'repeat',
      })),
    });

  /** Before a series ends at this task: what becomes of later days with own work. */
  async function askOwnDays(id: string): Promise<OwnDays> {
    const days = await dispatch(findOwnDays(id));
    if (days.length === 0) {
      return 'keep';
    }
    const count = days.length;
    const named = days.slice(0, DAYS_NAMED).map(({date}) => format.date(date));
    return ask<OwnDays>({
      title: t('editor.ownDays.title', {count}),
      subtitle: [...named, ...(count > DAYS_NAMED ? ['…'] : [])].join(' · '),
      options: [
        {
          value: 'keep',
          label: t('editor.ownDays.keep', {count}),
          detail: t('editor.ownDays.keepDetail'),
          icon: 'calendar-check',
        },
        {
          value: 'delete',
          label: t('editor.ownDays.delete', {count}),
          detail: t('editor.ownDays.deleteDetail'),
          icon: 'trash-can-outline',
          danger: true,
        },
      ],
    });
  }

  const sheet = open && (
    <ChoiceSheet
      key={open.title}
      {...open}
      options={open.options.map((option, value) => ({...option, value}))}
      onChoose={index => open.options[index]?.value()}
      onClose={() => setOpen(null)}
    />
  );
  return {ask, confirm, askScope, askOwnDays, sheet};
}
