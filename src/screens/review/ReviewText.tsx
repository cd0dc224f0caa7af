import {Banner} from '../../components/basics/Banner';
import {TextField} from '../../components/forms/TextField';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import {REVIEW_TEXT_LIMIT} from '../../model/worship';
import type {ReviewField} from '../../store/review/dayReview';
import {useSavedText} from './useSavedText';

interface ReviewTextProps {
  date: IsoDate;
  field: ReviewField;
  /** Undefined until it is loaded. */
  stored: string | undefined;
}

/** A text that is saved as it is typed. Key it by its date and field. */
export function ReviewText({date, field, stored}: ReviewTextProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {text, failed, type} = useSavedText(date, field, stored);
  const cutOff =
    text.length > REVIEW_TEXT_LIMIT
      ? t('review.cutOff', {
          limit: format.number(REVIEW_TEXT_LIMIT),
          length: format.number(text.length),
        })
      : null;

  return (
    <>
      <TextField
        multiline
        label={t(`review.${field}`)}
        placeholder={t(`review.${field}Example`)}
        hint={field === 'plan' ? t('review.savedAsTyped') : undefined}
        error={cutOff}
        readOnly={stored === undefined}
        value={text}
        onChangeText={type}
      />
      {failed && (
        <Banner
          kind="error"
          text={t('review.notSaved')}
          action={{label: t('common.retry'), onPress: () => type(text)}}
        />
      )}
    </>
  );
}
