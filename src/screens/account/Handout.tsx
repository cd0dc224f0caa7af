import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch} from '../../queries/useStore';
import {SHARING_COPIES, shareMessage} from '../../services/device/shareMessage';
import {reportError} from '../../services/errorLog';
import {showToast} from '../../store/toast/slice';
import type {TypeVariant} from '../../theme';

interface HandoutProps {
  text: string;
  variant: TypeVariant;
  /** What the share sheet gets, if more than the text. */
  message?: string;
  /** The button's label on a phone, and in a browser. */
  shareLabel: string;
  copyLabel: string;
}

/** A link or code that the user takes elsewhere. */
export function Handout({
  text,
  variant,
  message = text,
  shareLabel,
  copyLabel,
}: HandoutProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  async function hand() {
    const handed = SHARING_COPIES ? text : message;
    try {
      await shareMessage(handed);
      if (SHARING_COPIES) {
        dispatch(showToast({text: t('account.copied')}));
      }
    } catch (error) {
      reportError('share a link or code', error);
      dispatch(showToast({text: t('account.copyFailed'), isError: true}));
    }
  }

  return (
    <>
      <Card pale>
        <AppText selectable variant={variant} tone="heading">
          {text}
        </AppText>
      </Card>
      <Button
        look="outlined"
        icon={SHARING_COPIES ? 'content-copy' : 'share-variant'}
        label={SHARING_COPIES ? copyLabel : shareLabel}
        onPress={hand}
      />
    </>
  );
}
