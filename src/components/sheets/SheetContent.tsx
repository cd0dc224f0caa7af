import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useFocusInView} from '../../hooks/useFocusInView';
import {useTranslation} from '../../i18n/useTranslation';
import {space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';
import {ToastBar} from '../layout/ToastBar';
import {PinnedText} from '../text/PinnedText';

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

export function SheetContent({
  title,
  subtitle,
  scrolls = true,
  footer,
  onClose,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrolling = useFocusInView();
  return (
    <>
      <View style={styles.head}>
        <View style={styles.words}>
          <PinnedText>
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
          </PinnedText>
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
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      <ToastBar place="sheet" />
      {footer ? (
        <View style={styles.footer}>
          <PinnedText>{footer}</PinnedText>
        </View>
      ) : null}
    </>
  );
}

const useStyles = themedStyles(color => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.ms,
    paddingLeft: 20,
    paddingRight: space.sm,
    backgroundColor: color.forest,
  },
  words: {flex: 1},
  list: {flexShrink: 1, paddingTop: space.ms},
  content: {gap: space.ms, padding: space.md},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderTopWidth: 1,
    borderTopColor: color.border,
  },
}));
