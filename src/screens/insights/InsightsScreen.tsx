import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Button} from '../../components/basics/Button';
import {Screen} from '../../components/layout/Screen';
import {Segmented} from '../../components/forms/Segmented';
import {RANGE_WEEKS, type RangeWeeks} from '../../domain/insights/period';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCompact} from '../../hooks/useCompact';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {selectAccess} from '../../store/selectors';
import {space} from '../../theme';
import {ExampleInsights} from './ExampleInsights';
import {OwnInsights} from './OwnInsights';

export function InsightsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {premium} = useAppSelector(selectAccess);
  const [{weeks, page}, setRange] = useState({weeks: 4 as RangeWeeks, page: 0});
  const {fontScale} = useWindowDimensions();
  // Enlarged, the range no longer fits beside the title.
  const below = useCompact() && fontScale > 1;
  const unlock = () => navigation.navigate('Paywall', {feature: 'insights'});

  const range = (
    <View style={!below && styles.range}>
      <Segmented
        label={t('insights.range')}
        options={RANGE_WEEKS.map(value => ({
          value,
          label: t('insights.weeks', {weeks: value}),
        }))}
        value={weeks}
        // The new period is the one that holds the old one's last day.
        onChange={chosen =>
          setRange({weeks: chosen, page: Math.floor((page * weeks) / chosen)})
        }
      />
    </View>
  );

  return (
    <Screen
      tab
      title={t('tab.Insights')}
      actions={!below && range}
      footer={
        !premium && (
          <Button
            icon="lock-open-variant-outline"
            label={t('insights.example.unlock')}
            onPress={unlock}
          />
        )
      }>
      {below && range}
      {premium ? (
        <OwnInsights
          weeks={weeks}
          page={page}
          onPage={chosen => setRange({weeks, page: chosen})}
        />
      ) : (
        <ExampleInsights weeks={weeks} onUnlock={unlock} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: {minWidth: 168, maxWidth: '58%', marginRight: space.sm},
});
