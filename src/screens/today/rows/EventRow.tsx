import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {useRowStyles} from '../../../components/lists/PlanRow';
import {RowWords} from '../../../components/lists/RowWords';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {TOUCH} from '../../../theme';
import {useOpenPart} from '../openParts';
import type {EventEntry} from '../entries';

export function EventRow({entry}: {entry: EventEntry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const prayerName = usePrayerName();
  const rowStyles = useRowStyles();
  const openPart = useOpenPart();
  const {event, timeZone, beganBefore} = entry;
  const detail = [
    t('today.workCalendar'),
    event.allDay && t('today.allDay'),
    beganBefore && t('today.beganBefore', {prayer: prayerName(beganBefore)}),
  ];
  return (
    <View style={[rowStyles.row, rowStyles.appointment]}>
      <RowWords
        title={event.title || t('workCalendar.untitled')}
        time={event.allDay ? undefined : format.time(event.start, timeZone)}
        endTime={format.time(event.end, timeZone)}
        detail={detail.filter(Boolean).join(' · ')}
        warning={entry.warning}
        grave={entry.grave}
        onPress={() => openPart({type: 'sheet', sheet: {name: 'event', event}})}
      />
      <View style={styles.icon}>
        <Icon name="calendar-blank-outline" tone="muted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({icon: {width: TOUCH, alignItems: 'center'}});
