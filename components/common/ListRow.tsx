import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  createThemedStyles,
  layout,
  spacing,
  targetSizes,
} from '../../stylesheets';
import {Icon} from './Icon';
import {Caption, Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Inside the pressable area. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  control?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  control,
  isDestructive,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={layout.fill}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} color="outline" size={20} />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={[layout.row, styles.row]}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.primary,
    paddingVertical: spacing.sm,
  },
}));
