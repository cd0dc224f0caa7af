import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Pending} from '../../components/Pending';
import type {Failure} from '../../services/api/apiError';
import type {Answer} from './useRequest';

interface FailureBannerProps {
  failure?: Failure;
  retry?(): void;
}

const EXPLAINED = [
  'offline',
  'unauthorized',
  'forbidden',
  'notFound',
  'unknownAccount',
  'lastAdmin',
  'limitReached',
  'impossibleTimes',
  'tooManyRequests',
] as const satisfies Failure[];

export function FailureBanner({failure, retry}: FailureBannerProps) {
  const {t} = useTranslation();
  const reason = EXPLAINED.find(each => each === failure) ?? 'unavailable';
  return failure ? (
    <Banner
      kind="error"
      text={t(`mosque.failure.${reason}`)}
      action={retry && {label: t('common.retry'), onPress: retry}}
    />
  ) : null;
}

/** A request's busy and error states. */
export function RequestState({answer}: {answer: Answer<unknown>}) {
  return answer.failure ? (
    <FailureBanner {...answer} />
  ) : (
    <Pending live={{data: answer.data, failed: false, retry: answer.retry}} />
  );
}
