import {useContext, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useInSight} from '../../hooks/useInSight';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {hideToast, type Toast} from '../../store/toast/slice';
import {write} from '../../store/write';
import {radius, softShadow, space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {IconButton} from '../basics/IconButton';
import {Touch} from '../basics/Touch';
import {CoveredContext} from '../sheets/sheetContext';
import {PinnedText} from '../text/PinnedText';

interface ToastBarProps {
  /** It floats over a tab's list. Elsewhere it takes room, and so covers no control. */
  place: 'tab' | 'screen' | 'sheet';
}

const SHOWN_FOR = 6000;
const ERROR_SHOWN_FOR = 12_000;

function ShownToast({toast, place}: ToastBarProps & {toast: Toast}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {text, undo, offer, isError} = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dispatch(hideToast()),
      toast.isError ? ERROR_SHOWN_FOR : SHOWN_FOR,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const actions = [
    ...(offer ? [offer] : []),
    ...(undo ? [{label: t('common.undo'), changes: undo}] : []),
  ];
  return (
    <View style={[styles.toast, place === 'tab' && styles.floating]}>
      <AppText
        role={isError ? 'alert' : 'status'}
        variant="label"
        tone="onInverse"
        numberOfLines={isError ? undefined : 2}
        style={[styles.text, actions.length < 2 && styles.beside]}>
        {text}
      </AppText>
      <View style={styles.actions}>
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
      </View>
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

/** Each tab, screen and sheet has one. The toast shows in the one on top. */
export function ToastBar({place}: ToastBarProps) {
  const covered = useContext(CoveredContext);
  const onTop = useInSight() && !covered;
  const toast = useAppSelector(state => (onTop ? state.toast.current : null));
  // Mere news waits until the sheet has closed.
  const waits = place === 'sheet' && !toast?.isError && !toast?.undo;
  return toast && !waits ? (
    <PinnedText>
      <ShownToast toast={toast} place={place} />
    </PinnedText>
  ) : null;
}

const useStyles = themedStyles(color => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: color.inverse,
    ...softShadow(color),
  },
  floating: {position: 'absolute', left: 0, right: 0, bottom: space.sm},
  text: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.ms,
    paddingRight: space.ms,
  },
  // One action stays beside a long text. Two go under it together.
  beside: {flexBasis: 140},
  actions: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  action: {paddingRight: space.md},
}));
