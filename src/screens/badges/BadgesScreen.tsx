import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePractices} from '../../queries/practices';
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
