import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {Icon} from './Icon';
import {Heading, Text} from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function EmptyState({icon, title, text, children}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.container]}>
      <View style={[layout.centered, styles.badge]}>
        <Icon icon={icon} size={36} />
      </View>
      <Heading variant="title" isCentered>
        {title}
      </Heading>
      <Text color="textMuted" isCentered>
        {text}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  badge: {
    width: 80,
    height: 80,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  actions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md},
}));
