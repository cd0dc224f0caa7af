import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {List} from '../../components/lists/List';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import type {Practice} from '../../model/worship';
import {usePractices} from '../../queries/practices';
import {space} from '../../theme';
import {BadgeShelf} from './BadgeShelf';

const renderShelf = ({id, name}: Practice) => (
  <Card role="group" aria-label={name}>
    <Section title={name}>
      <BadgeShelf practiceId={id} />
    </Section>
  </Card>
);

export function BadgesScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const live = usePractices();
  const toIbadat = {
    label: t('badges.toIbadat'),
    onPress: () => navigation.popTo('Home', {screen: 'Ibadat'}),
  };
  const header = (
    <View style={styles.header}>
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
    </View>
  );
  return (
    <Screen scrolls={false} title={t('more.Badges')}>
      <List
        items={live.data ?? []}
        keyOf={practice => practice.id}
        renderItem={renderShelf}
        rowHeight={160}
        gap={space.md}
        header={header}
        footer={
          live.data?.length ? (
            <View>
              <Button look="plain" {...toIbadat} />
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: space.md}});
