import type {TextStyle} from 'react-native';

export const typography = {
  hero: {fontSize: 80, lineHeight: 88, fontWeight: '400', letterSpacing: -2},
  display: {fontSize: 30, lineHeight: 36, fontWeight: '700'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  label: {fontSize: 16, lineHeight: 21, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  captionStrong: {fontSize: 14, lineHeight: 19, fontWeight: '500'},
  caption: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
  footnote: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
