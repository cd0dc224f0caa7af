import {Banner} from '../../components/basics/Banner';
import {Pending} from '../../components/layout/Pending';
import {useTranslation} from '../../i18n/useTranslation';
import type {Failure} from '../../services/api/apiError';
import {CloudFailure} from '../account/CloudFailure';
import type {Answer} from '../../hooks/useRequest';

interface FailureBannerProps {
  failure?: Failure;
  retry?(): void;
}

/** Refusals that trying again will not change. */
const OF_MOSQUES = [
  'forbidden',
  'notFound',
  'unknownAccount',
  'lastAdmin',
  'limitReached',
  'impossibleTimes',
] as const satisfies Failure[];

export function FailureBanner({failure, retry}: FailureBannerProps) {
  const {t} = useTranslation();
  const reason = OF_MOSQUES.find(each => each === failure);
  return reason ? (
    <Banner kind="error" text={t(`mosque.failure.${reason}`)} />
  ) : (
    <CloudFailure failure={failure} retry={retry} />
  );
}

/** A request's busy and error states. */
export function RequestState({answer}: {answer: Answer<unknown>}) {
  return answer.failure ? (
    <FailureBanner {...answer} />
  ) : (
    <Pending live={{data: answer.data, failed: false, retry: answer.retry}} />
  );
}
