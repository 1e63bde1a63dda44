import {scaleLinear} from 'd3-scale';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../services/hooks/formatter';
import {layout, radii, TEMPERATURE_TINTS, useColors} from '../../stylesheets';
import {Text} from '../common/Text';

const tintScale = scaleLinear(
  TEMPERATURE_TINTS.map(stop => stop.tempC),
  TEMPERATURE_TINTS.map(stop => stop.color),
).clamp(true);

export function TemperatureTile({tempC}: {tempC: number | null}) {
  const {formatDegrees} = useFormatter();
  const colors = useColors();
  const backgroundColor = tempC === null ? colors.surface : tintScale(tempC);
  return (
    <View style={[layout.centered, styles.tile, {backgroundColor}]}>
      <Text variant="heading" color={tempC === null ? 'textMuted' : 'onTint'}>
        {formatDegrees(tempC)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {minWidth: 64, minHeight: 50, borderRadius: radii.md},
});
