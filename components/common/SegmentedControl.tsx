import {View} from 'react-native';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {Text} from './Text';
import {Touchable} from './Touchable';

const GROUP_ROLES = {
  radio: 'radiogroup',
  tab: 'tablist',
  checkbox: 'group',
} as const;

interface SegmentedControlProps<Value> {
  label: string;
  role?: keyof typeof GROUP_ROLES;
  options: {value: Value; label: string; accessibilityLabel?: string}[];
  selectedValues: readonly Value[];
  onPress(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  role = 'radio',
  options,
  selectedValues,
  onPress,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isMultiple = role === 'checkbox';
  return (
    <View
      role={GROUP_ROLES[role]}
      aria-label={label}
      style={isMultiple ? styles.grid : styles.track}>
      {options.map(option => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.accessibilityLabel}
            {...{
              [role === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected,
            }}
            onPress={() => onPress(option.value)}
            style={[
              layout.centered,
              styles.segment,
              isMultiple && styles.gridSegment,
              isSelected && styles.selectedSegment,
            ]}>
            <Text
              variant="label"
              color={isSelected ? 'onBrand' : 'text'}
              isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  gridSegment: {flexBasis: '21%'},
  selectedSegment: {backgroundColor: colors.brand},
}));
