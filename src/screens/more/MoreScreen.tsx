import {View} from 'react-native';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';

const ENTRIES = [
  {screen: 'Calendar', icon: 'calendar-month-outline'},
  {screen: 'Search', icon: 'magnify'},
  {screen: 'Review', icon: 'notebook-heart-outline'},
  {screen: 'Time', icon: 'timer-outline'},
  {screen: 'Badges', icon: 'hexagon-outline'},
  {screen: 'Settings', icon: 'cog-outline'},
] as const;

export function MoreScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen tab title={t('tab.More')}>
      <View>
        {ENTRIES.map(({screen, icon}) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`more.${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
    </Screen>
  );
}
