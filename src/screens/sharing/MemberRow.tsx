import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {IconButton} from '../../components/basics/IconButton';
import {Tag} from '../../components/basics/Tag';
import {useTranslation} from '../../i18n/useTranslation';
import type {Member} from '../../model/project';
import {TOUCH, space} from '../../theme';

interface MemberRowProps {
  member: Member;
  isMe: boolean;
  onRemove?(): void;
}

export function MemberRow({member, isMe, onRemove}: MemberRowProps) {
  const {t} = useTranslation();
  const {name, role} = member;
  return (
    <View style={styles.row}>
      <Icon name="account-circle-outline" size={28} tone="primary" />
      <AppText style={styles.name}>
        {isMe ? t('sharing.me', {name}) : name}
      </AppText>
      {role === 'owner' && <Tag label={t('sharing.owner')} />}
      {onRemove && (
        <IconButton
          icon="account-remove-outline"
          tone="muted"
          label={t('sharing.remove.title', {name})}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH,
  },
  name: {flex: 1},
});
