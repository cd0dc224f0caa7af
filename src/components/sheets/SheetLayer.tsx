import {
  Component,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN, radius, space, themedStyles} from '../../theme';
import {SLIDE_MS, slideTo} from '../../theme/motion';
import {noteTap, shieldLastTap} from '../basics/lastTap';
import {findFocused, holdFocus} from './dialogFocus';
import {ClosingContext, CoveredContext, type ShownSheet} from './sheetContext';

interface SheetLayerProps extends ShownSheet {
  id: string;
  onTop: boolean;
  closing: boolean;
  onGone(id: string): void;
}

/** Hands a failed render to the screen that opened the sheet, and so to its guard. */
class PassErrors extends Component<{
  onError(error: unknown): void;
  children: ReactNode;
}> {
  state = {failed: false};

  static getDerivedStateFromError = () => ({failed: true});

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.failed ? null : this.props.children;
  }
}

/** One sheet's scrim and panel, which slide in and, once closed, out. */
export function SheetLayer({
  id,
  title,
  content,
  hidden,
  onTop,
  closing,
  onClose,
  onError,
  onGone,
}: SheetLayerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [shown] = useState(() => new Animated.Value(0));
  const [focusedBefore] = useState(findFocused);
  const panel = useRef<View>(null);

  const leave = useEffectEvent(() => onGone(id));
  useLayoutEffect(() => {
    shieldLastTap();
    const stop = slideTo(shown, closing ? 0 : 1);
    const timer = closing ? setTimeout(() => leave(), SLIDE_MS) : undefined;
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [closing, shown]);

  const goBack = useEffectEvent(() => onClose());
  useEffect(() => {
    if (onTop && panel.current) {
      return holdFocus(panel.current, focusedBefore, () => goBack());
    }
  }, [onTop, focusedBefore]);

  const translateY = shown.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  return (
    <View
      aria-hidden={!onTop}
      accessibilityViewIsModal={onTop}
      {...(closing && {inert: true})}
      style={[styles.layer, closing && styles.gone, hidden && styles.hidden]}>
      <Animated.View
        style={[styles.scrim, {opacity: shown}]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          noteTap(event);
          onClose();
        }}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, {paddingTop: insets.top + space.lg}]}>
        <Animated.View style={[styles.slider, {transform: [{translateY}]}]}>
          <View
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
            style={[styles.panel, {paddingBottom: insets.bottom}]}>
            <ClosingContext value={closing}>
              <CoveredContext value={!onTop}>
                <PassErrors onError={onError}>{content}</PassErrors>
              </CoveredContext>
            </ClosingContext>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  layer: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  gone: {pointerEvents: 'none'},
  hidden: {display: 'none'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: color.scrim},
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  slider: {width: '100%', maxWidth: COLUMN, flexShrink: 1},
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: color.background,
  },
}));
