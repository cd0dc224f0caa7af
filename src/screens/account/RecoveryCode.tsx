import {AppText} from '../../components/basics/AppText';
import {useCompact} from '../../hooks/useCompact';
import {useTranslation} from '../../i18n/useTranslation';
import {Handout} from './Handout';

interface RecoveryCodeProps {
  code: string;
}

export function RecoveryCode({code}: RecoveryCodeProps) {
  const {t} = useTranslation();
  const compact = useCompact();
  return (
    <>
      <AppText>{t('account.code.text')}</AppText>
      <Handout
        text={code}
        variant={compact ? 'label' : 'subheading'}
        shareLabel={t('account.code.share')}
        copyLabel={t('account.code.copy')}
      />
    </>
  );
}
