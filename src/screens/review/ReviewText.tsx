import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/basics/Banner';
import {TextField} from '../../components/forms/TextField';
import {useAppDispatch, useFormat} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import {REVIEW_TEXT_LIMIT} from '../../model/worship';
import {saveReviewText, type ReviewField} from '../../store/review/dayReview';
import {latestOnly} from '../../services/latestOnly';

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
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<string | null>(null);
  const [failed, setFailed] = useState(false);
  const [save] = useState(() =>
    latestOnly(async (text: string) =>
      setFailed(!(await dispatch(saveReviewText(date, field, text)))),
    ),
  );
  const text = typed ?? stored ?? '';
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
        onChangeText={next => {
          setTyped(next);
          save(next);
        }}
        // From then on, another device's edit shows.
        onBlur={() => typed === stored && !failed && setTyped(null)}
      />
      {failed && (
        <Banner
          kind="error"
          text={t('review.notSaved')}
          action={{label: t('common.retry'), onPress: () => save(text)}}
        />
      )}
    </>
  );
}
