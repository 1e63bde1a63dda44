import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext} from 'react';
import {
  KeyboardAvoidingView,
  type KeyboardAvoidingViewProps,
} from 'react-native';
import {layout} from '../../stylesheets';

/** Neither iOS nor edge-to-edge Android resizes the window for the keyboard. */
export function KeyboardAvoidingArea(
  props: Pick<KeyboardAvoidingViewProps, 'enabled' | 'children'>,
) {
  const headerHeight = useContext(HeaderHeightContext);
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={layout.fill}
    />
  );
}
