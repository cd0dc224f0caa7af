import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {PinnedText} from '../../components/text/PinnedText';
import {useTranslation} from '../../i18n/useTranslation';
import type {Instant} from '../../model/basics';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {type TitledEntry, useRunningEntry} from '../../queries/time';
import {useSecond} from '../../hooks/useSecond';
import {useAppDispatch, useFormat} from '../../queries/useStore';
import {stopTimer} from '../../store/tracking/entries';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from '../../components/basics/AppText';
import {EntrySheet} from './EntrySheet';
import {Icon} from '../../components/basics/Icon';
import {IconButton} from '../../components/basics/IconButton';
import {Touch} from '../../components/basics/Touch';

interface RunningBarProps {
  entry: TitledEntry;
  /** For use inside a screen's margins. */
  rounded?: boolean;
}

function Elapsed({since}: {since: Instant}) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <AppText variant="strong" tone="onHero" style={styles.digits}>
      {format.stopwatch(useSecond() - since)}
    </AppText>
  );
}

export function RunningBar({entry, rounded}: RunningBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.bar, rounded && styles.rounded]}>
      <Touch
        aria-label={t('time.runningOn', {title: entry.title})}
        onPress={() => navigation.navigate('Time')}
        style={styles.main}>
        <Icon name="timer-outline" size={20} tone="onHero" />
        <AppText
          variant="label"
          tone="onHero"
          numberOfLines={1}
          style={styles.title}>
          {entry.title}
        </AppText>
        <Elapsed since={entry.start} />
      </Touch>
      <IconButton
        icon="stop-circle"
        size={28}
        tone="onHero"
        label={t('time.stop')}
        onPress={() => dispatch(stopTimer(entry.taskId))}
      />
    </View>
  );
}

/** Asks at once, and stays as a reminder if the question is put off. */
function ForgottenBar({entry}: {entry: TitledEntry}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const focused = useIsFocused();
  const [asking, setAsking] = useState(true);
  return (
    <>
      <Touch onPress={() => setAsking(true)} style={styles.forgotten}>
        <Icon name="timer-alert-outline" size={20} tone="warning" />
        <AppText
          variant="smallStrong"
          tone="warning"
          numberOfLines={2}
          style={styles.title}>
          {t('time.whenStopped', {title: entry.title || t('time.deletedTask')})}
        </AppText>
      </Touch>
      {asking && focused && (
        <EntrySheet entry={entry} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

export function TimerBar() {
  const {running, forgotten} = useRunningEntry();
  return (
    <PinnedText>
      {forgotten && <ForgottenBar key={forgotten.id} entry={forgotten} />}
      {running && <RunningBar entry={running} />}
    </PinnedText>
  );
}

const useStyles = themedStyles(color => ({
  bar: {
    flexDirection: 'row',
    paddingRight: space.xs,
    backgroundColor: color.forest,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  rounded: {borderRadius: radius.md},
  title: {flex: 1},
  digits: {fontVariant: ['tabular-nums']},
  forgotten: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: color.warningTint,
  },
}));
