import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {TextInput, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {TOUCH, radius, sora, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';
import {Labelled} from './Labelled';

interface StepperProps {
  label: string;
  /** Drawn in place of the label, which still names the field. */
  heading?: ReactNode;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Accepts "7.5" and "7,5" too. */
  decimal?: boolean;
  /** How the value reads while it is not being typed. */
  display?(value: number): string;
  onChange(value: number): void;
  /**
   * For a form with its own Save: each valid key then counts at once, and this
   * is told of text that is refused, and of null once it no longer is. Without
   * it, typed text counts on leaving the field.
   */
  onInvalid?(text: string | null): void;
  /** The text that `onInvalid` last gave. */
  invalidText?: string | null;
  inputRef?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

const LONG_TEXT = 10;

/** A number that can be stepped or typed. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  decimal,
  display = String,
  onChange,
  onInvalid,
  invalidText,
  heading,
  inputRef,
  style,
}: StepperProps) {
  const {t} = useTranslation();
  const styles = useStepperStyles();
  const [typed, setTyped] = useState<string | null>(null);

  function numberIn(written: string): number | null {
    const pattern = decimal ? /^[-+]?\d+([.,]\d+)?$/ : /^[-+]?\d+$/;
    const number = Number(written.replace(',', '.'));
    return pattern.test(written.trim()) && number >= min && number <= max
      ? number
      : null;
  }

  const text = typed ?? invalidText ?? null;
  const invalid = text !== null && numberIn(text) === null;
  const keypad = decimal ? 'decimal' : 'numeric';

  function type(next: string) {
    const number = numberIn(next);
    setTyped(next);
    onInvalid?.(number === null ? next : null);
    if (onInvalid && number !== null) {
      onChange(number);
    }
  }

  /** A refused text stays in the field, with its error. */
  function commit() {
    const number = numberIn(typed ?? '');
    if (number !== null && number !== value) {
      onChange(number);
    }
    if (number !== null || onInvalid) {
      setTyped(null);
    }
  }

  // On a phone, a tap that closes the sheet or the screen does not blur the field.
  const commitOnLeaving = useEffectEvent(commit);
  useEffect(() => () => commitOnLeaving(), []);

  function stepTo(steps: number) {
    setTyped(null);
    onInvalid?.(null);
    onChange(Math.max(min, Math.min(max, steps * step)));
  }

  return (
    <Labelled
      label={heading ? undefined : label}
      error={
        invalid
          ? t(decimal ? 'common.number' : 'common.wholeNumber', {min, max})
          : null
      }
      style={style}>
      {heading}
      <View style={[styles.box, invalid && styles.invalid]}>
        <IconButton
          icon="minus"
          size={20}
          tone="primary"
          label={t('common.less', {label})}
          disabled={value <= min}
          onPress={() => stepTo(Math.ceil(value / step) - 1)}
        />
        <View style={styles.middle}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={invalid}
            accessibilityHint={display(value)}
            // Phones' number pads have no minus sign.
            inputMode={min < 0 ? 'text' : keypad}
            selectTextOnFocus
            value={text ?? String(value)}
            onFocus={() => setTyped(text ?? String(value))}
            onBlur={commit}
            returnKeyType="done"
            onChangeText={type}
            style={styles.input}
          />
          {/* It covers the number: swapping the text would undo its selection. */}
          {text === null && (
            <View aria-hidden style={styles.cover}>
              <AppText
                variant={
                  display(value).length > LONG_TEXT ? 'smallStrong' : 'strong'
                }
                tone="heading"
                style={styles.shown}>
                {display(value)}
              </AppText>
            </View>
          )}
        </View>
        <IconButton
          icon="plus"
          size={20}
          tone="primary"
          label={t('common.more', {label})}
          disabled={value >= max}
          onPress={() => stepTo(Math.floor(value / step) + 1)}
        />
      </View>
    </Labelled>
  );
}

export const useStepperStyles = themedStyles(color => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.sm,
    backgroundColor: color.surface,
  },
  invalid: {borderColor: color.error},
  middle: {flex: 1, alignItems: 'center'},
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: color.surface,
  },
  shown: {textAlign: 'center'},
  input: {
    width: '100%',
    minHeight: TOUCH,
    padding: 0,
    textAlign: 'center',
    fontFamily: sora.semibold,
    fontSize: 15,
    color: color.heading,
    outlineColor: color.primary,
  },
}));
