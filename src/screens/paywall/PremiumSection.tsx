import {Button} from '../../components/basics/Button';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {restorePurchases} from '../../store/premium/purchases';
import {showToast} from '../../store/toast/slice';

export function PremiumSection() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {active, busy} = useAppSelector(state => state.premium);
  const status = active ? 'on' : 'off';

  async function restore() {
    const outcome = await dispatch(restorePurchases());
    if (outcome) {
      dispatch(
        showToast({
          text: t(`paywall.outcome.${outcome}`),
          isError: outcome === 'failed',
        }),
      );
    }
  }

  return (
    <Section title={t('common.premium')}>
      <ListRow
        icon={active ? 'star' : 'star-outline'}
        title={t(`paywall.status.${status}`)}
        detail={t(`paywall.statusDetail.${status}`)}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Button
        look="plain"
        label={t('paywall.restore')}
        busy={busy === 'restore'}
        onPress={restore}
      />
    </Section>
  );
}
