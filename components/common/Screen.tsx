import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, layout, spacing} from '../../stylesheets';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {useRefreshControl} from './refresh-control';

interface ScreenProps extends PropsWithChildren {
  /** Scrolls with the content, without its margins. */
  hero?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

export function Screen({hero, footer, onRefresh, children}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View
      style={[styles.screen, !isAboveTabBar && {paddingBottom: insets.bottom}]}>
      <KeyboardAvoidingArea enabled={!isAboveTabBar}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}>
          {hero}
          <View style={[styles.content, layout.section]}>{children}</View>
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingArea>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
