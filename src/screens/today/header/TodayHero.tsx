import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {HeroArt} from '../../../components/prayer/HeroArt';
import {Icon} from '../../../components/basics/Icon';
import {IconButton} from '../../../components/basics/IconButton';
import {Touch} from '../../../components/basics/Touch';
import {zoneOffset} from '../../../domain/time/zones';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {placeName} from '../../../i18n/placeName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppSelector} from '../../../queries/useStore';
import type {IsoDate} from '../../../model/basics';
import {selectAlmanac, selectToday} from '../../../store/selectors';
import {radius, space, themedStyles} from '../../../theme';
import {Countdown} from './Countdown';
import {DayStepper} from './DayStepper';
import {HeroLines, type HeroLinesProps} from './HeroLines';

interface TodayHeroProps extends Pick<
  HeroLinesProps,
  'slotState' | 'slotStart'
> {
  date: IsoDate;
  onDate(date: IsoDate): void;
}

/** How far the prayer strip reaches up into the header. */
export const STRIP_OVERLAP = 36;

export function TodayHero({date, onDate, ...slot}: TodayHeroProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const almanac = useAppSelector(selectAlmanac);
  const locale = useAppSelector(state => state.settings.locale);
  const today = useAppSelector(selectToday);
  const current = useAppSelector(state => state.settings.place);
  const day = almanac?.(date);
  const zone = day?.timeZone;
  const lived = day &&
    date < today && {cityLabel: day.placeName, timeZone: day.timeZone};
  const shown = lived || current;
  const place = shown && placeName(shown, locale);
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
            place ? t('today.changePlace', {place}) : t('today.noPlace')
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
              {place ?? t('today.noPlace')}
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
      {almanac && <Countdown almanac={almanac} />}
      {almanac && <HeroLines almanac={almanac} date={date} {...slot} />}
      {otherZone && (
        <AppText variant="small" tone="onHero">
          {t('today.zone', {zone: zone?.split('/').at(-1)?.replace(/_/g, ' ')})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  hero: {
    minHeight: 170,
    paddingTop: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: STRIP_OVERLAP + space.sm,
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
}));
