import {View} from 'react-native';
import {createThemedStyles, spacing} from '../../stylesheets';
import {Caption, Text} from './Text';

/** A row of values, each above its label. */
export function Facts({facts}: {facts: {label: string; value: string}[]}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {facts.map(({label, value}, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.fact, index > 0 && styles.divided]}>
          <Text variant="heading" isCentered>
            {value}
          </Text>
          <Caption isCentered>{label}</Caption>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row'},
  fact: {flex: 1, paddingHorizontal: spacing.xs},
  divided: {borderLeftWidth: 1, borderLeftColor: colors.divider},
}));
