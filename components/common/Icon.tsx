import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';
import {useColors, type ColorName} from '../../stylesheets';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding text or control carries the meaning. */
export const Icon = memo(
  ({icon: Glyph, color = 'accent', size = 22}: IconProps) => {
    const colors = useColors();
    return (
      <View aria-hidden>
        <Glyph size={size} color={colors[color]} />
      </View>
    );
  },
);
