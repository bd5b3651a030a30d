import BottomSheet from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, motion, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { InlineAlert } from '../display/InlineAlert';
import { AppText } from '../foundation/AppText';
import { createStyles } from '../foundation/ThemeProvider';
import { useAnnouncement } from '../foundation/useAnnouncement';
import { BottomBar, BottomBarScope } from '../layout/BottomBar';
import { useBottomPadding } from '../layout/useBottomPadding';
import { SheetBody } from './SheetBody';
import { IsScreenFocusedContext, IsSheetClosingContext } from './SheetHost';

const HANDLE_HEIGHT = 20;
const TOP_GAP = 12;
const TALL_HEIGHT_RATIO = 0.85;
const ENTER_ANIMATION = {
  duration: motion.sheetEnter.duration,
  easing: Easing.bezierFn(...motion.sheetEnter.bezier),
};

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Content fixed below the title, such as a search field. */
  header?: ReactNode;
  /** Actions fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Why the last action failed. It shows above `footer`. */
  error?: string | false;
  /** Gives the sheet a fixed height and no scroll view, for a `SheetList` child. */
  tall?: boolean;
  children?: ReactNode;
}

interface SheetFrameProps extends SheetContentProps {
  isDraggable: boolean;
  /** Called for the close button, the backdrop, a drag down and the system back action. */
  onRequestClose: () => void;
}

/** The backdrop and the sliding panel, which is as high as its header, body and footer. */
export function SheetFrame({
  title,
  subtitle,
  header,
  footer,
  error,
  tall = false,
  isDraggable,
  onRequestClose,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const isClosing = use(IsSheetClosingContext);
  const isScreenFocused = use(IsScreenFocusedContext);
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const bottomPadding = useBottomPadding();
  // One point short of the container: after a resize, the library ignores a move to position 0.
  const maxHeight = Math.floor(useWindowDimensions().height - topInset) - 1;

  useAnnouncement(title);

  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const height = tall
    ? maxHeight * TALL_HEIGHT_RATIO
    : Math.min(maxHeight, HANDLE_HEIGHT + headerHeight + bodyHeight + footerHeight);
  const snapPoints = useMemo(() => [Math.ceil(height)], [height]);

  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  function requestClose() {
    if (!isClosing) onRequestClose();
  }

  const handleBackPress = useEffectEvent(() => {
    if (isScreenFocused) requestClose();
    return isScreenFocused;
  });
  useEffect(() => {
    // The most recent listener runs first, so the frontmost sheet receives the event.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose(motion.sheetExit);
  }, [isClosing]);

  return (
    <BottomBarScope>
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable accessible={false} onPress={requestClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        topInset={topInset}
        animatedIndex={animatedIndex}
        animationConfigs={ENTER_ANIMATION}
        enableDynamicSizing={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={isDraggable}
        keyboardBlurBehavior="restore"
        onClose={requestClose}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        // By default the library merges the whole sheet into one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={styles.fill}
        >
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <AppText role="heading" variant="titleLarge" numberOfLines={3}>
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="labelMedium" color="foregroundMedium" numberOfLines={3}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon={X} accessibilityLabel="Close" onPress={requestClose} />
            </View>
            {header && <View style={styles.header}>{header}</View>}
          </View>
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <SheetBody onHeightChange={setBodyHeight}>{children}</SheetBody>
          )}
          <BottomBar
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[!!footer && styles.footer, { paddingBottom: bottomPadding }]}
          >
            {!!error && <InlineAlert tone="error" message={error} />}
            {footer}
          </BottomBar>
        </View>
      </BottomSheet>
    </BottomBarScope>
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  background: {
    ...StyleSheet.absoluteFill,
    ...corners.extraLarge,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderTopWidth: 1,
    borderColor: colors.strokeEmphasis,
    backgroundColor: colors.layer0,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 10 },
  handleIndicator: { ...corners.full, width: 36, height: 4, backgroundColor: colors.strokeControl },
  titleRow: { flexDirection: 'row', paddingLeft: 20, paddingRight: 6, paddingBottom: 4 },
  titles: { flex: 1, gap: 2, paddingTop: 10, paddingBottom: 6 },
  header: { gap: 8, paddingHorizontal: spacing.screenMargin, paddingBottom: 12 },
  footer: { gap: 8, paddingHorizontal: spacing.screenMargin, paddingTop: 12 },
}));
