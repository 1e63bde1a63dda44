import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {
  layout,
  radii,
  spacing,
  targetSizes,
  useColors,
  type ColorName,
} from '../../stylesheets';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'brand', foreground: 'onBrand'},
  secondary: {background: 'accentSurface', foreground: 'accent'},
  danger: {background: 'dangerSurface', foreground: 'danger'},
  primaryOnBrand: {background: 'onBrand', foreground: 'brand'},
  secondaryOnBrand: {background: 'brandInset', foreground: 'onBrand'},
} as const;

const LABEL_VARIANTS = {
  compact: 'captionStrong',
  standard: 'label',
  large: 'heading',
} as const;

interface ButtonProps extends Pick<TouchableProps, 'style'> {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  isPending?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'standard',
  isPending,
  isDisabled,
  style,
}: ButtonProps) {
  const {background, foreground} = VARIANT_COLORS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      disabled={isPending || isDisabled}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.button,
        styles[size],
        {backgroundColor},
        style,
      ]}>
      {isPending ? (
        <Spinner color={foreground} />
      ) : (
        icon && (
          <Icon
            icon={icon}
            color={foreground}
            size={size === 'compact' ? 18 : 22}
          />
        )
      )}
      <Text
        variant={LABEL_VARIANTS[size]}
        color={foreground}
        isCentered
        style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'style'
> {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color,
  isFilled,
  style,
}: IconButtonProps) {
  const backgroundColor = useColors().accentSurface;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        layout.centered,
        styles.button,
        isFilled && {backgroundColor},
        style,
      ]}>
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    borderRadius: radii.md,
    paddingVertical: spacing.xs,
  },
  compact: {paddingHorizontal: spacing.sm, gap: 6},
  standard: {paddingHorizontal: spacing.lg},
  large: {paddingHorizontal: spacing.lg, minHeight: targetSizes.primary},
});
