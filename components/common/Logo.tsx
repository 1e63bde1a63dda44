import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import logo from '../../assets/logo.json';
import {lightColors} from '../../stylesheets';

export function Logo({size}: {size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={logo.viewBox}>
        <Path
          d={logo.path}
          fill="none"
          stroke={lightColors.onBrand}
          strokeWidth={logo.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
