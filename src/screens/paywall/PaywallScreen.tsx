import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {Screen} from '../../components/layout/Screen';
import {FREE_LIMIT} from '../../domain/access';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import type {PlanId} from '../../services/billing/billing';
import {showsTestControls} from '../../services/billing/localBilling';
import {
  buyPremium,
  endPremium,
  restorePurchases,
  type StoreOutcome,
} from '../../store/premium/purchases';
import {showToast} from '../../store/toast/slice';
import {FeatureList} from './FeatureList';
import {PlanChoice} from './PlanChoice';
import {TestStoreRow} from './TestStoreRow';

export function PaywallScreen({route}: ScreenProps<'Paywall'>) {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {active, busy} = useAppSelector(state => state.premium);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const [refusal, setRefusal] = useState<StoreOutcome | null>(null);
  const {feature} = route.params ?? {};
  // The browser's address may name a feature that does not exist.
  const reason =
    feature &&
    i18n.exists(`paywall.reason.${feature}`) &&
    t(`paywall.reason.${feature}`, {limit: FREE_LIMIT});

  async function settle(call: Promise<StoreOutcome | null>) {
    setRefusal(null);
    const outcome = await call;
    if (outcome !== 'purchased' && outcome !== 'restored') {
      return setRefusal(outcome);
    }
    dispatch(showToast({text: t(`paywall.outcome.${outcome}`)}));
    if (navigation.isFocused() && navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  const footer = !active && (
    <>
      {refusal && (
        <Banner
          kind={refusal === 'failed' ? 'error' : 'warning'}
          text={t(`paywall.outcome.${refusal}`)}
        />
      )}
      <Button
        label={t('paywall.buy')}
        busy={busy === 'purchase'}
        disabled={busy !== null}
        onPress={() => settle(dispatch(buyPremium(planId)))}
      />
      <AppText variant="caption" tone="muted">
        {t('paywall.noCharge')}
      </AppText>
    </>
  );

  return (
    <Screen title={t('common.premium')} footer={footer}>
      {active && <Banner text={t('paywall.active')} />}
      {!active && reason ? (
        <AppText variant="strong" tone="heading">
          {reason}
        </AppText>
      ) : null}
      <FeatureList />
      {!active && <PlanChoice value={planId} onChange={setPlanId} />}
      <AppText variant="small" tone="muted">
        {t('paywall.staysFree', {limit: FREE_LIMIT})}
      </AppText>
      <Button
        look="outlined"
        label={t('paywall.restore')}
        busy={busy === 'restore'}
        disabled={busy !== null}
        onPress={() => settle(dispatch(restorePurchases()))}
      />
      {active && (
        <Button
          look="danger"
          label={t('paywall.end')}
          onPress={() => dispatch(endPremium())}
        />
      )}
      {showsTestControls() && <TestStoreRow />}
    </Screen>
  );
}
