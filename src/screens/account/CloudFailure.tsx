import {Banner} from '../../components/basics/Banner';
import {useTranslation} from '../../i18n/useTranslation';
import type {Failure} from '../../services/api/apiError';

interface CloudFailureProps {
  failure?: Failure;
  retry?(): void;
}

const EXPLAINED = [
  'offline',
  'unauthorized',
  'wrongCredentials',
  'emailTaken',
  'forbidden',
  'notFound',
  'projectTaken',
  'limitReached',
  'tooManyRequests',
  'lastAdmin',
  'appTooOld',
  'serverTooOld',
  'storage',
] as const satisfies Failure[];

/** Why a request about the account or a shared project failed. */
export function CloudFailure({failure, retry}: CloudFailureProps) {
  const {t} = useTranslation();
  const reason = EXPLAINED.find(each => each === failure) ?? 'unavailable';
  return failure ? (
    <Banner
      kind="error"
      text={t(`account.failure.${reason}`)}
      action={retry && {label: t('common.retry'), onPress: retry}}
    />
  ) : null;
}
