import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Pending} from '../../components/Pending';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePractices} from '../../hooks/usePractices';
import {BadgeShelf} from './BadgeShelf';

export function BadgesScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const live = usePractices();
  const toIbadat = {
    label: t('badges.toIbadat'),
    onPress: () => navigation.popTo('Home', {screen: 'Ibadat'}),
  };
  return (
    <Screen title={t('more.Badges')}>
      {live.data?.length === 0 ? (
        <EmptyState
          icon="medal-outline"
          title={t('badges.emptyTitle')}
          text={t('badges.intro')}>
          <Button {...toIbadat} />
        </EmptyState>
      ) : (
        <AppText variant="small" tone="muted">
          {t('badges.intro')}
        </AppText>
      )}
      <Pending live={live} />
      {live.data?.map(({id, name}) => (
        <Card key={id} role="group" aria-label={name}>
          <Section title={name}>
            <BadgeShelf practiceId={id} />
          </Section>
        </Card>
      ))}
      {live.data?.length ? <Button look="plain" {...toIbadat} /> : null}
    </Screen>
  );
}
