import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import {StyleSheet, View} from 'react-native';
import {layout, lightColors, radii, spacing} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';

/** Draws a cluster when `spotCount` is set, and a single spot otherwise. */
export function MarkerView({
  spotCount,
  isSelected,
}: {
  spotCount?: number;
  isSelected?: boolean;
}) {
  return (
    <View
      collapsable={false}
      style={[layout.centered, styles.marker, isSelected && styles.selected]}>
      {spotCount === undefined ? (
        <Icon icon={WavesLadder} color="onBrand" size={20} />
      ) : (
        <Text variant="captionStrong" color="onBrand" allowFontScaling={false}>
          {spotCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: lightColors.onBrand,
    backgroundColor: lightColors.brand,
  },
  selected: {
    minWidth: 48,
    height: 48,
    backgroundColor: lightColors.neutralFill,
  },
});
