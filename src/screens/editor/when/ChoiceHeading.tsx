import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {TOUCH, typeScale} from '../../../theme';

interface ChoiceHeadingProps<T> {
  label: string;
  /** The part of the label that the choice changes. */
  chosen?: string;
  title: string;
  options: {value: T; label: string; detail?: string}[];
  value: T;
  onChoose(value: T): void;
}

/** A field's label that opens a list of choices. */
export function ChoiceHeading<T>({
  label,
  chosen,
  ...choice
}: ChoiceHeadingProps<T>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        aria-label={`${choice.title}: ${[label, chosen].join(' ').trim()}`}
        onPress={() => setOpen(true)}
        style={styles.heading}>
        <AppText variant="label" tone="label" style={styles.words}>
          {label}
          {chosen && (
            <AppText variant="label" tone="primary">{` ${chosen}`}</AppText>
          )}
        </AppText>
        <Icon name="chevron-down" size={18} tone="primary" />
      </Touch>
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The target is a thumb high, and reaches up over the line of text above. */
const EXTRA = TOUCH - typeScale.label.lineHeight;

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    marginTop: -EXTRA,
    paddingTop: EXTRA,
  },
  words: {flexShrink: 1},
});
