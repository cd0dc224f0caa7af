import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Sheet} from '../../../components/sheets/Sheet';
import {useTranslation} from '../../../i18n/useTranslation';

const TOPICS = [
  'days',
  'tasks',
  'time',
  'rates',
  'plan',
  'prayers',
  'findings',
] as const;

interface CountingSheetProps {
  onClose(): void;
}

export function CountingSheet({onClose}: CountingSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('insights.counting.title')} onClose={onClose}>
      {TOPICS.map(topic => (
        <View key={topic}>
          <AppText
            role="heading"
            aria-level={3}
            variant="strong"
            tone="heading">
            {t(`insights.counting.${topic}.title`)}
          </AppText>
          <AppText variant="small" tone="label">
            {t(`insights.counting.${topic}.text`)}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}
