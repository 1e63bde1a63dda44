import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {targetSizes} from '../../stylesheets';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the minimum target size and pressed feedback. */
export function Touchable({style, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: targetSizes.standard, minWidth: targetSizes.standard},
  pressed: {opacity: 0.6},
});
