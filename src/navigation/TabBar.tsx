import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {AppText} from '../components/basics/AppText';
import {Icon, type Glyph} from '../components/basics/Icon';
import {useSpareScale} from '../hooks/useCompact';
import {useTranslation} from '../i18n/useTranslation';
import {TimerBar} from '../screens/time/TimerBar';
import {Touch} from '../components/basics/Touch';
import type {TabParams} from '../hooks/useAppNavigation';
import {themedStyles} from '../theme';

const GLYPHS: Record<keyof TabParams, Glyph> = {
  Today: 'calendar-today',
  Ibadat: 'hands-pray',
  Projects: 'folder-outline',
  Insights: 'chart-bar',
  More: 'dots-horizontal',
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const spareScale = useSpareScale();
  return (
    <View role="navigation">
      <TimerBar />
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const active = index === state.index;
          const tone = active ? 'primary' : 'muted';
          const open = () => {
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-selected={active}
              onPress={open}
              style={styles.tab}>
              <Icon name={GLYPHS[name]} size={24} tone={tone} />
              <AppText
                variant={active ? 'captionStrong' : 'caption'}
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={spareScale}>
                {t(`tab.${name}`)}
              </AppText>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: color.border,
    backgroundColor: color.surface,
  },
  tab: {flex: 1, minHeight: 60, alignItems: 'center', gap: 2},
}));
