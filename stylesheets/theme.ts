import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Builds a style sheet per theme at module scope, and returns the hook that selects between them. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
