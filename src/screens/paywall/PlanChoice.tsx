import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {OptionRow} from '../../components/forms/OptionRow';
import {Pending} from '../../components/layout/Pending';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat, useServices} from '../../queries/useStore';
import type {BillingPlan, PlanId} from '../../services/billing/billing';
import {space} from '../../theme';

interface PlanChoiceProps {
  value: PlanId;
  onChange(planId: PlanId): void;
}

export function PlanChoice({value, onChange}: PlanChoiceProps) {
  const {t} = useTranslation();
  const {tag} = useFormat();
  const {billing} = useServices();
  const [plans, setPlans] = useState<{data?: BillingPlan[]; failed?: true}>({});
  const load = useCallback(() => {
    billing.getPlans().then(
      data => setPlans({data}),
      () => setPlans({failed: true}),
    );
  }, [billing]);
  useEffect(load, [load]);

  if (!plans.data) {
    return (
      <Pending
        live={{data: undefined, failed: plans.failed ?? false, retry: load}}
      />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.plans')}
      style={styles.plans}>
      {plans.data.map(({id, price, currency}) => (
        <OptionRow
          key={id}
          label={t(`paywall.plan.${id}`)}
          detail={t(`paywall.price.${id}`, {
            price: new Intl.NumberFormat(tag, {
              style: 'currency',
              currency,
            }).format(price),
          })}
          chosen={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({plans: {gap: space.sm}});
