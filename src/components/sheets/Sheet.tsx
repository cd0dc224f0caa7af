import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFocusInView} from '../../hooks/useFocusInView';
import {useAppDispatch} from '../../queries/useStore';
import {sheetCounted} from '../../store/toast/slice';
import {COLUMN, radius, space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';
import {ToastBar} from '../layout/ToastBar';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** False for a `List`, which scrolls by itself. */
  scrolls?: boolean;
  /** Stays in sight under the content. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is rendered. It is not animated, as
 * iOS drops a sheet that opens while another is still closing.
 */
export function Sheet({
  title,
  subtitle,
  scrolls = true,
  footer,
  onClose,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const scrolling = useFocusInView();
  useEffect(() => {
    dispatch(sheetCounted(1));
    return () => {
      dispatch(sheetCounted(-1));
    };
  }, [dispatch]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top + space.lg}]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[styles.sheet, {paddingBottom: insets.bottom}]}
          onAccessibilityEscape={onClose}>
          <View style={styles.head}>
            <View style={styles.words}>
              <AppText
                role="heading"
                aria-level={2}
                variant="subheading"
                tone="onHero"
                numberOfLines={3}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="small" tone="onHero">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              tone="onHero"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {scrolls ? (
            <ScrollView
              {...scrolling}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.list}>{children}</View>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
          <ToastBar inSheet />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(color => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: color.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: COLUMN,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: color.background,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.ms,
    paddingLeft: 20,
    paddingRight: space.sm,
    backgroundColor: color.forest,
  },
  words: {flex: 1},
  list: {flexShrink: 1, paddingTop: space.md},
  content: {gap: space.sm, padding: space.md},
}));
