import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  icon?: LucideIcon;
  onPress(): void;
}

export function Chip({label, role, isSelected, icon, onPress}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={layout.centered}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && (
          <Icon
            icon={icon}
            size={16}
            color={isSelected ? 'onBrand' : 'accent'}
          />
        )}
        <Text variant="captionStrong" color={isSelected ? 'onBrand' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipRow({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.gutter, styles.row]}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {gap: 6},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: {backgroundColor: colors.brand},
}));
