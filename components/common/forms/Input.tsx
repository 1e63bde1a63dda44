import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  targetSizes,
  useColors,
  useInputStyles,
} from '../../../stylesheets';

/** A bottom sheet provides its own input component, through which it avoids the keyboard. */
export const TextInputContext =
  createContext<ComponentType<TextInputProps>>(TextInput);

export interface InputProps extends TextInputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export function Input({
  isInvalid,
  leading,
  trailing,
  frameStyle,
  style,
  ...props
}: InputProps) {
  const InputComponent = useContext(TextInputContext);
  const colors = useColors();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        frameStyle,
      ]}>
      {leading}
      <InputComponent
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.textMuted}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.text, styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: targetSizes.standard - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: {borderColor: colors.danger, outlineColor: colors.danger},
}));
