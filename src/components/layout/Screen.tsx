import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {goBackOrHome, useAppNavigation} from '../../hooks/useAppNavigation';
import {useFocusInView} from '../../hooks/useFocusInView';
import {useTranslation} from '../../i18n/useTranslation';
import {space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';
import {PinnedText} from '../text/PinnedText';
import {ToastBar} from './ToastBar';

interface ScreenFrameProps {
  title: string;
  /** A tab has a large title, no back button, and the tab bar under it. */
  tab?: boolean;
  /** Like a tab, but with nothing under it. */
  first?: boolean;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Stays in sight above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a long list. */
  scrolls?: boolean;
  onScroll?(offset: number): void;
  children: ReactNode;
}

export function Screen({
  title,
  tab,
  first,
  actions,
  footer,
  scrolls = true,
  onScroll,
  children,
}: ScreenFrameProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const scrolling = useFocusInView(onScroll);
  const root = tab || first;
  const bottom = tab ? 0 : insets.bottom;
  const leave = () => goBackOrHome(navigation);

  return (
    <View
      role="main"
      style={[styles.screen, {paddingTop: insets.top, paddingBottom: bottom}]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.bar, root && styles.rootBar]}>
          {!root && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={leave}
            />
          )}
          <PinnedText>
            <AppText
              role="heading"
              aria-level={1}
              variant={root ? 'title' : 'heading'}
              tone="heading"
              numberOfLines={2}
              style={styles.fill}>
              {title}
            </AppText>
            {actions}
          </PinnedText>
        </View>
        {scrolls ? (
          <ScrollView
            {...scrolling}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!tab && <ToastBar place="screen" />}
        {footer ? (
          <View style={styles.footer}>
            <PinnedText>{footer}</PinnedText>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  screen: {flex: 1, backgroundColor: color.background},
  fill: {flex: 1},
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
  },
  rootBar: {minHeight: 64, paddingLeft: space.md, paddingRight: space.sm},
  content: {
    gap: space.md,
    padding: space.md,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: color.border,
  },
}));
