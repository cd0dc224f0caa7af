import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRunningEntry} from '../../queries/time';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {hideToast} from '../../store/toast/slice';
import {write} from '../../store/write';
import {TOUCH, radius, softShadow, space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';
import {Touch} from '../basics/Touch';

interface ToastBarProps {
  inSheet?: boolean;
}

const SHOWN_FOR = 6000;
const ERROR_SHOWN_FOR = 12_000;
/** Clears the tab bar and a form's footer. */
const LIFT = 76;

export function ToastBar({inSheet = false}: ToastBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const {running} = useRunningEntry();
  const toast = useAppSelector(({toast: {current, openSheets}}) =>
    openSheets > 0 === inSheet &&
    (!inSheet || current?.isError || current?.undo)
      ? current
      : null,
  );

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(
        () => dispatch(hideToast()),
        toast.isError ? ERROR_SHOWN_FOR : SHOWN_FOR,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  const {text, undo, offer, isError} = toast;
  const actions = [
    ...(offer ? [offer] : []),
    ...(undo ? [{label: t('common.undo'), changes: undo}] : []),
  ];
  return (
    <View
      style={[
        styles.toast,
        inSheet
          ? styles.inSheet
          : [
              styles.floating,
              {bottom: insets.bottom + LIFT + (running ? TOUCH : 0)},
            ],
      ]}>
      <AppText
        role={isError ? 'alert' : 'status'}
        variant="label"
        tone="onInverse"
        numberOfLines={isError ? undefined : 2}
        style={styles.text}>
        {text}
      </AppText>
      {actions.map(({label, changes}) => (
        <Touch
          key={label}
          style={styles.action}
          onPress={() => {
            dispatch(hideToast());
            dispatch(write(changes, {isUndo: changes === undo}));
          }}>
          <AppText variant="strong" tone="inverseAction">
            {label}
          </AppText>
        </Touch>
      ))}
      {!undo && (
        <IconButton
          icon="close"
          size={18}
          tone="onInverse"
          label={t('common.dismiss')}
          onPress={() => dispatch(hideToast())}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: color.inverse,
    ...softShadow(color),
  },
  floating: {position: 'absolute', left: space.md, right: space.md},
  inSheet: {marginHorizontal: space.md, marginBottom: space.md},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: space.ms},
  action: {paddingHorizontal: space.md},
}));
