import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';

export function MosqueAdminSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('mosqueAdmin.section')}>
      <ListRow
        icon="table-edit"
        title={t('mosqueAdmin.open')}
        detail={t('mosqueAdmin.openDetail')}
        onPress={() => navigation.navigate('MyMosques')}
      />
    </Section>
  );
}
