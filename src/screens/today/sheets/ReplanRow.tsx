import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {useCramped} from '../../../hooks/useCompact';
import {useTranslation} from '../../../i18n/useTranslation';
import {space, themedStyles} from '../../../theme';

export interface ReplanRowProps {
  id: string;
  title: string;
  chosen: boolean;
  from: string;
  to: string;
  onFlip(id: string): void;
}

export function ReplanRow({
  id,
  title,
  chosen,
  from,
  to,
  onFlip,
}: ReplanRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <Touch
      role="checkbox"
      aria-checked={chosen}
      aria-label={
        chosen ? t('replan.spoken', {title, from, to}) : `${title}, ${from}`
      }
      onPress={() => onFlip(id)}
      style={styles.row}>
      <Icon
        name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        tone="primary"
      />
      <View style={styles.words}>
        <AppText
          variant="strong"
          tone="heading"
          numberOfLines={cramped ? 4 : 2}
          style={cramped ? styles.ownLine : styles.title}>
          {title}
        </AppText>
        <AppText variant="small" tone="muted">
          {from}
          {chosen && (
            <>
              {'  '}
              <Icon name="arrow-right" size={13} tone="muted" />
              <AppText
                variant="smallStrong"
                tone="primary">{`  ${to}`}</AppText>
            </>
          )}
        </AppText>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: color.border,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  ownLine: {width: '100%'},
}));
