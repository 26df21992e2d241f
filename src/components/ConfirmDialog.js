import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radii, spacing } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

/** A centred dialog with a cancel and a confirm button. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();

  return (
    <Portal>
      <Modal visible onDismiss={onClose} contentContainerStyle={styles.dialog}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {children}
        <ButtonRow>
          <ActionButton
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
          <ActionButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel ?? t('common.done')}
            onPress={onConfirm}
          />
        </ButtonRow>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '94%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
});
