import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon, PRAYER_GLYPHS} from '../../../components/basics/Icon';
import {IconButton} from '../../../components/basics/IconButton';
import {Tag} from '../../../components/basics/Tag';
import {Touch} from '../../../components/basics/Touch';
import {MarkChip} from '../../../components/prayer/MarkChip';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCompact} from '../../../hooks/useCompact';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {TOUCH, space} from '../../../theme';
import {useOpenPart} from '../openParts';
import type {HeadEntry} from '../entries';
import {useBlockFacts} from './useBlockFacts';

/** Below this width for the name, the controls go on a line of their own. */
const NAME_WIDTH = 130;
const REACH = 24;

export function BlockHead({entry}: {entry: HeadEntry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const compact = useCompact();
  const {fontScale} = useWindowDimensions();
  const navigation = useAppNavigation();
  const openPart = useOpenPart();
  const {day, prayer, mark, noTime, folded, foldKey} = entry;
  const window = day.windows[prayer];
  const name = usePrayerName()(window);
  const facts = useBlockFacts(entry);

  const source = (
    <Tag
      label={t(`source.${day.source}`)}
      quiet={day.source !== 'mosque' && day.source !== 'own'}
    />
  );
  const title = (
    <View style={styles.name}>
      {!compact && (
        <Icon name={PRAYER_GLYPHS[prayer]} size={17} tone="primary" />
      )}
      <AppText role="heading" aria-level={2} variant="strong" tone="heading">
        {`${name} ${format.time(window.adhan, day.timeZone)}`}
      </AppText>
      {!compact && source}
    </View>
  );

  const notes = (
    <>
      {facts ? (
        <AppText variant="caption" tone="muted">
          {facts}
          {folded !== null && (
            <Icon
              name={folded ? 'chevron-down' : 'chevron-up'}
              size={14}
              tone="muted"
            />
          )}
        </AppText>
      ) : null}
      {noTime && (
        <AppText variant="captionStrong" tone="error">
          {`${t('today.noTimeFor', {prayer: name})} · `}
          <AppText variant="captionStrong" tone="error" style={styles.link}>
            {t('today.findTime')}
          </AppText>
        </AppText>
      )}
    </>
  );

  // On a narrow screen the source and the notes get a line of their own, under the controls.
  const beside = [styles.beside, {flexBasis: NAME_WIDTH * fontScale}];
  const words = {
    style: compact ? styles.below : beside,
    children: (
      <>
        {compact ? source : title}
        {notes}
      </>
    ),
  };
  const tappableWords =
    noTime || folded !== null ? (
      <Touch
        {...words}
        aria-expanded={folded === null ? undefined : !folded}
        onPress={() =>
          openPart(
            folded === null
              ? {type: 'sheet', sheet: {name: 'findTime', prayer}}
              : {type: 'unfolded', key: foldKey, open: folded},
          )
        }
      />
    ) : (
      <View {...words} />
    );

  return (
    <View style={styles.head}>
      {compact ? (
        <View style={[beside, styles.passive]}>{title}</View>
      ) : (
        tappableWords
      )}
      <View style={styles.controls}>
        <MarkChip window={window} mark={mark} />
        <IconButton
          icon="plus"
          size={22}
          tone="primary"
          label={t('today.add', {prayer: t(`prayer.${prayer}`)})}
          onPress={() =>
            navigation.navigate('TaskEditor', {date: day.date, prayer})
          }
        />
      </View>
      {compact && tappableWords}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -space.ms,
  },
  // It reaches up behind the controls, to be tall enough for a thumb.
  below: {
    zIndex: -1,
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignItems: 'center',
    columnGap: 6,
    marginTop: -REACH - space.xs,
    paddingTop: REACH,
    paddingRight: space.ms,
    paddingBottom: 2,
  },
  beside: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH,
    justifyContent: 'center',
  },
  passive: {pointerEvents: 'none'},
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  controls: {flexDirection: 'row', alignItems: 'center'},
  link: {textDecorationLine: 'underline'},
});
