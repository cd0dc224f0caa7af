import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/basics/Banner';
import {useAppNavigation, type TabParams} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {dateSchema, type IsoDate} from '../../model/basics';
import {selectPlanContext, selectToday} from '../../store/selectors';
import {space, themedStyles} from '../../theme';
import {DayPlan} from './DayPlan';
import {TodayHero} from './header/TodayHero';
import {useVisit} from './useVisit';

function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

export function TodayScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Today'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stack = useAppNavigation();
  const today = useAppSelector(selectToday);
  const context = useAppSelector(selectPlanContext);
  const date = dateSchema.safeParse(route.params?.date).data ?? today;
  const showDate = (shown: IsoDate) =>
    navigation.setParams({date: shown === today ? undefined : shown});

  // A new day brings the screen back to today.
  const lastToday = useRef(today);
  useEffect(() => {
    if (lastToday.current !== today) {
      lastToday.current = today;
      navigation.setParams({date: undefined});
    }
  }, [navigation, today]);
  // So does a night's sleep before suhoor, and the list opens afresh at now.
  const visit = useVisit(route.params?.date, () => showDate(today));

  return (
    <View role="main" style={[styles.screen, {paddingTop: insets.top}]}>
      <LightStatusBar />
      <View style={styles.page}>
        {context ? (
          <DayPlan
            key={visit}
            date={date}
            context={context}
            onDate={showDate}
          />
        ) : (
          <ScrollView>
            <TodayHero date={date} onDate={showDate} />
            <View style={styles.setup}>
              <Banner
                text={t('today.setupBanner')}
                action={{
                  label: t('today.noPlace'),
                  onPress: () => stack.navigate('TimesSetup'),
                }}
              />
            </View>
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  screen: {flex: 1, backgroundColor: color.hero},
  page: {flex: 1, backgroundColor: color.background},
  setup: {padding: space.md},
}));
