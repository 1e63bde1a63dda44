import {View} from 'react-native';
import {clampNumber} from '../../models';
import {createThemedStyles, radii} from '../../stylesheets';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const styles = useStyles();
  const percentage = clampNumber(Math.round(fraction * 100), {
    min: 0,
    max: 100,
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: {height: 10, borderRadius: radii.full, backgroundColor: colors.accent},
}));
