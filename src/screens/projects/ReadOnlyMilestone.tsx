import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {IconButton} from '../../components/basics/IconButton';
import {useTranslation} from '../../i18n/useTranslation';
import {radius, space} from '../../theme';

interface ReadOnlyMilestoneProps {
  title: string;
  detail: string;
  done: boolean;
  onDelete?(): void;
}

export function ReadOnlyMilestone({
  title,
  detail,
  done,
  onDelete,
}: ReadOnlyMilestoneProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.row}>
      <Icon name={done ? 'flag-checkered' : 'flag-outline'} tone="primary" />
      <View style={styles.words}>
        <AppText variant="strong" tone={done ? 'muted' : 'heading'}>
          {title}
        </AppText>
        <AppText variant="small" tone="muted">
          {done ? t('milestones.reached') : detail}
        </AppText>
      </View>
      {onDelete && (
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('naming.deleteSpoken', {name: title})}
          onPress={onDelete}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.ms,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  words: {flex: 1},
});
