import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useCopyPreviousWeek } from '../../../queries/shifts';
import { showErrorToast, showToast } from '../../../utils/toast';
import { CopyResultSheet } from './CopyResultSheet';

export function CopyWeekButton({ weekKey, team }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const mutation = useCopyPreviousWeek(weekKey);

  function reportCompleteCopy({ createdCount, skippedCount }) {
    if (skippedCount === 0) {
      showToast(t('schedule.copiedCount', { count: createdCount }));
    }
  }

  async function copyWeek() {
    const isConfirmed = await confirm({
      title: t('schedule.copyTitle'),
      text: team ? t('schedule.copyTeamText', { teamName: team.name }) : t('schedule.copyText'),
      confirmLabel: t('schedule.copyConfirm'),
    });
    if (isConfirmed) {
      mutation.mutate(
        { teamId: team?.id },
        { onSuccess: reportCompleteCopy, onError: showErrorToast },
      );
    }
  }

  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('schedule.copy')}
        isLoading={mutation.isPending}
        onPress={copyWeek}
      />
      {mutation.data?.skippedCount > 0 ? (
        <CopyResultSheet result={mutation.data} onClose={mutation.reset} />
      ) : null}
    </>
  );
}
