import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {useTranslation} from '../../../i18n/useTranslation';
import {TOUCH, space} from '../../../theme';
import {useValuesSoon, type FieldProps} from '../form/useField';
import {Verdict} from '../preview/Verdict';
import {useOffers} from './useOffers';

interface TitleChipsProps extends FieldProps {
  lastSaved: string | null;
  onSplit(): void;
}

/** What was read from the title, what could not be, and ways to finish it. */
export function TitleChips({form, lastSaved, onSplit}: TitleChipsProps) {
  const {t} = useTranslation();
  const values = useValuesSoon(form);
  const offers = useOffers(form, values);
  const count = values.state.pasted.length;
  const {parts, refused} = values;
  const asText = (text: string) => ({
    label: text,
    spoken: t('editor.keepAsText', {text}),
    onPress: () => form.update({ignored: [...form.get().state.ignored, text]}),
  });
  const hint = lastSaved ? (
    <View role="status">
      <Verdict kind="good" text={lastSaved} lines={2} />
    </View>
  ) : (
    <AppText variant="caption" tone="muted">
      {t('editor.syntaxHint')}
    </AppText>
  );

  return (
    <>
      <View style={styles.line}>
        {count + parts.length + refused.length + offers.length === 0 ? (
          hint
        ) : (
          <ChipRow scrolls>
            {count > 0 && (
              <Chip
                look="filled"
                icon="format-list-bulleted"
                label={t('editor.makeTasks', {count})}
                onPress={onSplit}
              />
            )}
            {offers.map(({id, ...offer}) => (
              <Chip key={id} {...offer} />
            ))}
            {refused.map(({text, start}) => (
              <Chip
                key={start}
                icon="alert-outline"
                iconTone="warning"
                {...asText(text)}
              />
            ))}
            {parts.map(({text, start}) => (
              <Chip key={start} look="chosen" icon="close" {...asText(text)} />
            ))}
          </ChipRow>
        )}
      </View>
      {refused.map(({text, start, reason}) => (
        <View key={start} role="status" style={styles.notice}>
          <Verdict
            kind="warning"
            text={t(`editor.refused.${reason}`, {text})}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The line keeps its height, so that nothing moves under the user's thumb.
  line: {minHeight: TOUCH, justifyContent: 'center'},
  notice: {paddingBottom: space.sm},
});
