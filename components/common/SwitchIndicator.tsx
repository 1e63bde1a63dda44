import {View} from 'react-native';
import {createThemedStyles, radii} from '../../stylesheets';

/** Draws the state only. The row around it has the switch role, which makes the whole row the target. */
export function SwitchIndicator({isOn}: {isOn: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.brand},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.full,
    backgroundColor: colors.onBrand,
  },
}));
