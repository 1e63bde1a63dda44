import {useCallback} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {
  createThemedStyles,
  layout,
  radii,
  spacing,
  targetSizes,
} from '../../stylesheets';
import {Button} from './Button';
import {useErrorText} from './error-text';
import {Text} from './Text';

interface ToastContent {
  text: string;
  isError?: boolean;
  action?: {label: string; onPress(): void};
}

let hasAction = false;

/** A toast with an action would cover the main button of the next screen. */
export function hideActionToast(): void {
  if (hasAction) {
    Toast.hide();
  }
}

export function showToast(content: ToastContent): void {
  hasAction = content.action !== undefined;
  Toast.show({
    type: 'notice',
    props: content,
    // An action must be within thumb reach. Other notices stay clear of the main buttons.
    position: content.action ? 'bottom' : 'top',
    visibilityTime: content.action || content.isError ? 8000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(content.text);
}

export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback(
    error => showToast({text: getErrorText(error), isError: true}),
    [getErrorText],
  );
}

function ToastView({text, isError, action}: ToastContent) {
  const styles = useStyles();
  return (
    <View
      role="status"
      style={[
        layout.row,
        styles.toast,
        isError && styles.error,
        !action && styles.passive,
      ]}>
      <Text variant="label" color="onBrand" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="primaryOnBrand"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({props, isVisible}) =>
    isVisible && <ToastView {...(props as ToastContent)} />,
};

export function ToastHost() {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + spacing.xs}
      bottomOffset={bottom + targetSizes.primary + spacing.xxl}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: targetSizes.primary,
    marginHorizontal: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.md + spacing.xs,
    backgroundColor: colors.neutralFill,
  },
  error: {backgroundColor: colors.dangerFill},
  passive: {pointerEvents: 'none'},
  text: {flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
}));
