import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {layout, radii, spacing, useColors} from '../../stylesheets';
import {Icon} from './Icon';
import {Caption, Text} from './Text';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
  isOnBrand?: boolean;
}

export function FeatureRow({icon, title, text, isOnBrand}: FeatureRowProps) {
  const backgroundColor =
    useColors()[isOnBrand ? 'brandInset' : 'accentSurface'];
  return (
    <View style={styles.row}>
      <View style={[layout.centered, styles.tile, {backgroundColor}]}>
        <Icon icon={icon} color={isOnBrand ? 'onBrand' : 'accent'} />
      </View>
      <View style={layout.fill}>
        <Text variant="label" color={isOnBrand ? 'onBrand' : 'text'}>
          {title}
        </Text>
        <Caption color={isOnBrand ? 'onBrandMuted' : 'textMuted'}>
          {text}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  tile: {width: 42, height: 42, borderRadius: radii.md},
});
