import {useDeferredValue} from 'react';
import {useAppSelector} from '../../queries/useStore';
import {selectAccess} from '../../store/selectors';
import {useField, type FieldProps} from './form/useField';
import {UsualDuration} from './UsualDuration';

function PremiumHints({form}: FieldProps) {
  const title = useDeferredValue(useField(form, ({draft}) => draft.title));
  const durationMin = useField(form, ({draft}) => draft.durationMin);
  return (
    <UsualDuration
      title={title}
      durationMin={durationMin}
      onUse={minutes => form.change({durationMin: minutes})}
    />
  );
}

/** What the user's own history says about this plan. */
export function Hints({form}: FieldProps) {
  const {premium} = useAppSelector(selectAccess);
  return premium && <PremiumHints form={form} />;
}
