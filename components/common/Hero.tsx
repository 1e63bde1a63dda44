import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {layout, useColors} from '../../stylesheets';

/** Continues the blue header, and ends in a waterline. */
export function Hero({children}: PropsWithChildren) {
  const colors = useColors();
  return (
    <View style={{backgroundColor: colors.brand}}>
      <View style={layout.gutter}>{children}</View>
      <View aria-hidden style={styles.waterline}>
        <Svg
          width="100%"
          height={26}
          viewBox="0 0 400 26"
          preserveAspectRatio="none">
          <Path
            d="M0 8Q60 22 140 12T280 8T400 14V26H0Z"
            fill={colors.background}
            opacity={0.3}
          />
          <Path
            d="M0 18Q50 6 120 14T260 18T400 10V26H0Z"
            fill={colors.background}
          />
        </Svg>
      </View>
    </View>
  );
}

// The overlap hides the seam that fractional pixel heights leave.
const styles = StyleSheet.create({waterline: {marginBottom: -1}});
