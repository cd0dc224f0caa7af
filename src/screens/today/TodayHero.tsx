import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {HeroArt} from '../../components/prayer/HeroArt';
import {Icon} from '../../components/basics/Icon';
import {IconButton} from '../../components/basics/IconButton';
import {Touch} from '../../components/basics/Touch';
import {nextPrayer, type Almanac} from '../../domain/prayer/prayerDay';
import {zoneOffset} from '../../domain/time/zones';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDayName} from '../../hooks/useDayName';
import {useAppSelector, useFormat} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import {selectAlmanac, selectNow, selectSettings} from '../../store/selectors';
import {radius, space, themedStyles} from '../../theme';
import {Countdown} from './Countdown';
import {DayStepper} from './DayStepper';

interface TodayHeroProps {
  date: IsoDate;
  onDate(date: IsoDate): void;
}

/** How far the prayer strip reaches up into the header. */
export const STRIP_OVERLAP = 36;

function NextPrayer({almanac, date}: {almanac: Almanac; date: IsoDate}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {mosque} = useAppSelector(selectSettings);
  const next = nextPrayer(almanac, useAppSelector(selectNow));
  const dayName = useDayName();
  const otherDay = next.date !== date && dayName(next.date);
  const {source} = almanac(next.date);
  const call =
    (['iqama', 'jamaa'] as const).find(each => next[each]) ?? 'adhan';
  const time = format.time(next[call] ?? next.adhan);
  const from = source === 'mosque' && mosque?.name;
  return (
    <>
      <Countdown next={next} />
      <AppText variant="small" tone="onHero" style={styles.call}>
        {[otherDay, t(`today.${call}`, {time}), from]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </>
  );
}

export function TodayHero({date, onDate}: TodayHeroProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const almanac = useAppSelector(selectAlmanac);
  const {place} = useAppSelector(selectSettings);
  const zone = almanac?.(date).timeZone;
  const otherZone = useAppSelector(
    ({clock: {now, device}}) =>
      zone !== undefined &&
      zoneOffset(now, zone) !== zoneOffset(now, device.timeZone),
  );

  return (
    <View style={styles.hero}>
      <HeroArt lift={STRIP_OVERLAP} />
      <View style={styles.top}>
        <Touch
          aria-label={
            place
              ? t('today.changePlace', {place: place.cityLabel})
              : t('today.noPlace')
          }
          onPress={() => navigation.navigate('TimesSetup')}
          style={styles.place}>
          <View style={styles.pill}>
            <Icon name="map-marker" size={16} tone="onHero" />
            <AppText
              variant="label"
              tone="onHero"
              numberOfLines={1}
              style={styles.place}>
              {place?.cityLabel ?? t('today.noPlace')}
            </AppText>
          </View>
        </Touch>
        <View style={styles.tools}>
          <IconButton
            icon="magnify"
            tone="onHero"
            label={t('more.Search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon="calendar-month"
            tone="onHero"
            label={t('more.Calendar')}
            onPress={() => navigation.navigate('Calendar')}
          />
        </View>
      </View>
      <DayStepper date={date} onChange={onDate} />
      {almanac && <NextPrayer almanac={almanac} date={date} />}
      {otherZone && (
        <AppText variant="small" tone="onHero" style={styles.call}>
          {t('today.zone', {zone: zone?.split('/').at(-1)?.replace(/_/g, ' ')})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  hero: {
    minHeight: 204,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: STRIP_OVERLAP + space.md,
    backgroundColor: color.hero,
  },
  top: {flexDirection: 'row', justifyContent: 'space-between'},
  place: {flexShrink: 1},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radius.pill,
    backgroundColor: color.forest,
  },
  tools: {flexDirection: 'row', marginRight: -12},
  call: {marginTop: 2, marginRight: 100},
}));
