import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { getErrorText } from '../../../i18n/errorText';
import { useSignOut, useSignOutAllDevices } from '../../../queries/auth';
import { useQueuedTaps } from '../../../stores/punchQueue';

export function SignOutSection() {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const signOut = useSignOut();
  const signOutAllDevices = useSignOutAllDevices();
  const pendingTapCount = useQueuedTaps().pendingTaps.length;

  async function confirmSignOut(title, text, onConfirm) {
    const warning = t('settings.unsentPunches', { count: pendingTapCount });
    const isConfirmed = await confirm({
      title,
      text: pendingTapCount > 0 ? `${warning}\n\n${text}` : text,
      confirmLabel: t('settings.confirmSignOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
    }
  }

  return (
    <>
      {signOutAllDevices.error ? (
        <Callout
          tone="danger"
          icon="alert-circle"
          title={t('settings.signOutAllFailed')}
          text={getErrorText(signOutAllDevices.error)}
        />
      ) : null}
      <ListSection>
        <ListItem
          icon="log-out"
          tone="danger"
          title={t('auth.signOut')}
          hasChevron={false}
          onPress={() =>
            confirmSignOut(t('settings.signOutTitle'), t('settings.signOutText'), signOut)
          }
        />
        <ListItem
          icon="smartphone"
          tone="danger"
          title={t('settings.signOutAll')}
          description={signOutAllDevices.isPending ? t('settings.signingOut') : undefined}
          hasChevron={false}
          disabled={signOutAllDevices.isPending}
          onPress={() =>
            confirmSignOut(
              t('settings.signOutAllTitle'),
              t('settings.signOutAllText'),
              signOutAllDevices.mutate,
            )
          }
        />
      </ListSection>
    </>
  );
}
