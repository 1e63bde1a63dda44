import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {useEffect, type PropsWithChildren, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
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
import {TextInputContext} from '../common/forms/Input';
import {Heading} from '../common/Text';

const ANIMATION_CONFIG = {duration: 240};

interface SheetProps extends PropsWithChildren {
  ref: Ref<BottomSheet>;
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
  ref,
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
        ref={ref}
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
        onClose={onClosed}>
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
