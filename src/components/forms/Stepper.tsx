import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type StyleProp, type ViewStyle} from 'react-native';
import {TOUCH, radius, sora, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';
import {Labelled} from './Labelled';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** How the value reads while it is not being typed. */
  display?(value: number): string;
  onChange(value: number): void;
  /**
   * Told of typed text that is out of range, and of null once it is not. With
   * this the text stays for the user to correct; without, leaving resets it.
   */
  onInvalid?(text: string | null): void;
  /** The text that `onInvalid` last gave. */
  invalidText?: string | null;
  inputRef?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

/** A whole number that can be stepped or typed. */
export function Stepper(props: StepperProps) {
  const {
    label,
    value,
    min,
    max,
    step = 1,
    display = String,
    onChange,
    onInvalid,
    invalidText,
  } = props;
  const {t} = useTranslation();
  const styles = useStepperStyles();
  const [typed, setTyped] = useState<string | null>(null);
  const isValid = (text: string) =>
    /^\s*[-+]?\d+\s*$/.test(text) && +text >= min && +text <= max;
  const text = typed ?? invalidText ?? null;
  const invalid = text !== null && !isValid(text);

  function type(next: string) {
    setTyped(next);
    onInvalid?.(isValid(next) ? null : next);
    if (isValid(next)) {
      onChange(Number(next));
    }
  }

  function stepTo(steps: number) {
    setTyped(null);
    onInvalid?.(null);
    onChange(Math.max(min, Math.min(max, steps * step)));
  }

  return (
    <Labelled
      label={label}
      error={invalid ? t('common.wholeNumber', {min, max}) : null}
      style={props.style}>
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
            ref={props.inputRef}
            aria-label={label}
            aria-invalid={invalid}
            accessibilityHint={display(value)}
            // Phones' number pads have no minus sign.
            inputMode={min < 0 ? 'text' : 'numeric'}
            selectTextOnFocus
            value={text ?? String(value)}
            onFocus={() => setTyped(invalidText ?? String(value))}
            onBlur={() => setTyped(null)}
            onChangeText={type}
            style={styles.input}
          />
          {/* It covers the number: swapping the text would undo its selection. */}
          {text === null && (
            <View aria-hidden style={styles.cover}>
              <AppText variant="strong" tone="heading" numberOfLines={1}>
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
