import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { usePublishWeek } from '../../../queries/shifts';
import { showErrorToast, showToast } from '../../../utils/toast';

export function PublishWeekButton({ weekKey, team, draftCount }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const mutation = usePublishWeek(weekKey);

  function reportResult({ publishedCount }) {
    showToast(t('schedule.publishedCount', { count: publishedCount }));
  }

  async function publishWeek() {
    const isConfirmed = await confirm({
      title: t('schedule.publishTitle', { count: draftCount }),
      text: team
        ? t('schedule.publishTeamText', { teamName: team.name })
        : t('schedule.publishText'),
      confirmLabel: t('schedule.publishConfirm'),
    });
    if (isConfirmed) {
      mutation.mutate({ teamId: team?.id }, { onSuccess: reportResult, onError: showErrorToast });
    }
  }

  return (
    <ActionButton
      label={t('schedule.publish')}
      disabled={draftCount === 0}
      isLoading={mutation.isPending}
      onPress={publishWeek}
    />
  );
}
