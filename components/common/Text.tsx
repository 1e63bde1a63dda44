import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../stylesheets';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Scaled further, these variants would not fit the width of a phone. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.1,
  display: 1.3,
  title: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="heading" {...props} />;
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="textMuted" {...props} />;
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
