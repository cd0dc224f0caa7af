import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {useCramped} from '../../hooks/useCompact';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import type {Kind} from '../../model/entities';
import {space, themedStyles} from '../../theme';

type Counts = Record<Kind, number>;

interface CountTableProps {
  inFile: Counts;
  onDevice: Counts;
}

/** What users know their planner by. Only tasks are listed without entries. */
const LISTED: Kind[] = [
  'task',
  'project',
  'prayerLog',
  'practice',
  'practiceLog',
  'dayReview',
  'timeEntry',
  'savedFilter',
];

export function CountTable({inFile, onDevice}: CountTableProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const cramped = useCramped();
  const rows = LISTED.filter(
    kind => kind === 'task' || inFile[kind] + onDevice[kind] > 0,
  ).map(kind => ({
    kind: t(`backup.kinds.${kind}`),
    inFile: format.number(inFile[kind]),
    onDevice: format.number(onDevice[kind]),
  }));

  return (
    <View role="list">
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" tone="muted" style={styles.number}>
          {t('backup.inFile')}
        </AppText>
        <AppText variant="caption" tone="muted" style={styles.number}>
          {t('backup.onDevice')}
        </AppText>
      </View>
      {rows.map(row => (
        <View
          key={row.kind}
          accessible
          role="listitem"
          aria-label={t('backup.counts', row)}
          style={styles.row}>
          <AppText
            variant="label"
            style={cramped ? styles.ownLine : styles.kind}>
            {row.kind}
          </AppText>
          <AppText variant="strong" tone="heading" style={styles.number}>
            {row.inFile}
          </AppText>
          <AppText variant="label" tone="muted" style={styles.number}>
            {row.onDevice}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: color.border,
  },
  kind: {flex: 1},
  ownLine: {width: '100%'},
  number: {minWidth: 64, textAlign: 'right'},
}));
