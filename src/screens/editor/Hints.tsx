import {useAppSelector} from '../../queries/useStore';
import {selectAccess} from '../../store/selectors';
import {SlipHint} from '../insights/SlipHint';
import {useField, type FieldProps} from './form/useField';
import {UsualDuration} from './UsualDuration';

interface HintsProps extends FieldProps {
  done: boolean;
}

/** For Premium users: what their own history says about this plan. */
export function Hints({form, done}: HintsProps) {
  const {premium} = useAppSelector(selectAccess);
  const prayer = useField(form, ({draft}) =>
    !draft.later &&
    (draft.anchorMode === 'window' || draft.anchorMode === 'offset')
      ? draft.anchorPrayer
      : null,
  );
  return (
    premium &&
    !done && (
      <>
        <UsualDuration form={form} />
        <SlipHint prayer={prayer} />
      </>
    )
  );
}
