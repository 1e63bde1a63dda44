import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {layout, radii, spacing, useColors} from '../../stylesheets';
import {useAnnouncement} from './announcement';
import {useErrorText} from './error-text';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TONES = {
  info: {background: 'surface', foreground: 'accent', defaultIcon: Info},
  warning: {
    background: 'warningSurface',
    foreground: 'warning',
    defaultIcon: TriangleAlert,
  },
  danger: {
    background: 'dangerSurface',
    foreground: 'danger',
    defaultIcon: TriangleAlert,
  },
} as const;

interface NoticeProps {
  text: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: {label: string; onPress(): void};
}

export function Notice({
  text,
  title,
  tone = 'info',
  icon,
  action,
}: NoticeProps) {
  const {background, foreground, defaultIcon} = TONES[tone];
  const backgroundColor = useColors()[background];
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor}]}>
      <Icon icon={icon ?? defaultIcon} color={foreground} size={20} />
      <View style={layout.fill}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption">{text}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function ErrorNotice({error}: {error: unknown}) {
  const getErrorText = useErrorText();
  return error ? <Notice tone="danger" text={getErrorText(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  action: {justifyContent: 'center', marginBottom: -spacing.md},
});
