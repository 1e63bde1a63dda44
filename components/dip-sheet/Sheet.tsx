import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {DOUBLE_TAP_INTERVAL_MS, useIsPastDoubleTap} from '../common/double-tap';
import {TextInputContext} from '../common/forms/Input';
import {Heading} from '../common/Text';

const ANIMATION_CONFIG = {duration: 240};

interface SheetProps extends PropsWithChildren {
  isClosing: boolean;
  title: string;
  allowsSwipeToClose: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onRequestClose(): void;
  onClosed(): void;
}

// The library's background and handle announce themselves as sliders.
function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function Sheet({
  isClosing,
  title,
  allowsSwipeToClose,
  onRequestClose,
  onClosed,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));
  const sheetRef = useRef<BottomSheet>(null);
  const isInteractive = useIsPastDoubleTap() && !isClosing;

  useEffect(() => {
    if (!isClosing) {
      return;
    }
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    const timer = setTimeout(onClosed, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isClosing, onClosed]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onRequestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onRequestClose}
          style={layout.fill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={allowsSwipeToClose}
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={height - insets.top}
        topInset={insets.top}
        onClose={isClosing ? undefined : onClosed}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              {paddingBottom: insets.bottom + spacing.md},
            ]}>
            <View style={[layout.row, styles.titleRow]}>
              <Heading variant="title" style={layout.fill}>
                {title}
              </Heading>
              <IconButton
                icon={X}
                color="textMuted"
                label={t('common.close')}
                onPress={onRequestClose}
              />
            </View>
            <TextInputContext value={BottomSheetTextInput}>
              {children}
            </TextInputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Absorbs the second tap of the double tap that opened or closed the sheet. */}
      {!isInteractive && (
        <View
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  background: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.raised,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  titleRow: {marginRight: -spacing.md, marginBottom: -spacing.md},
}));
