import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {Button} from './Button';
import {ErrorNotice} from './Notice';
import {Heading, Text} from './Text';

interface Confirmation {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog stays open, and shows the error, when this rejects. */
  onConfirm(): unknown;
}

function ConfirmationDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: Confirmation & {onClose(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [attempt, setAttempt] = useState<{isPending: boolean; error?: unknown}>(
    {isPending: false},
  );

  async function handleConfirm() {
    setAttempt({isPending: true});
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({isPending: false, error});
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.container}>
        <View style={styles.dialog}>
          <Heading variant="title">{title}</Heading>
          <Text color="textMuted">{text}</Text>
          <ErrorNotice error={attempt.error} />
          <View style={layout.stack}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isPending={attempt.isPending}
              onPress={handleConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={onClose}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

/** The caller renders `dialog`. */
export function useConfirmation() {
  const {t} = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return {
    dialog: confirmation && (
      <ConfirmationDialog
        {...confirmation}
        onClose={() => setConfirmation(null)}
      />
    ),
    requestConfirmation: (request: Confirmation) => setConfirmation(request),
    requestDiscard: (onConfirm: () => void) =>
      setConfirmation({
        title: t('discard.title'),
        text: t('discard.text'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        onConfirm,
      }),
  };
}

const useStyles = createThemedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
  dialog: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
  },
}));
