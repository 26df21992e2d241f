import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { useExportPeriod, useFinalizePeriod } from '../../../queries/payroll';
import { useHasPermission, useViewer } from '../../../queries/viewer';
import { showErrorToast, showToast } from '../../../utils/toast';

/** `summary` is undefined until the period's totals and warnings have loaded. */
export function PeriodActions({ period, summary }) {
  const { t } = useTranslation();
  const canFinalize = useHasPermission('org.manage') && period.state === 'draft';
  const exportMutation = useExportPeriod(period);

  return (
    <>
      {canFinalize && !summary ? <StatusLabel label={t('payroll.summaryPending')} /> : null}
      {canFinalize && summary?.blockingCount > 0 ? (
        <StatusLabel tone="danger" label={t('payroll.blocked', { count: summary.blockingCount })} />
      ) : null}
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={t('payroll.export')}
          isLoading={exportMutation.isPending}
          onPress={() => exportMutation.mutate(undefined, { onError: showErrorToast })}
        />
        {canFinalize ? <FinalizeButton period={period} summary={summary} /> : null}
      </ButtonRow>
    </>
  );
}

function FinalizeButton({ period, summary }) {
  const { t } = useTranslation();
  const { today } = useViewer();
  const { formatMoney } = useFormat();
  const confirm = useConfirmation();
  const mutation = useFinalizePeriod(period.id);

  async function finalizePeriod() {
    const { payslipCount, warningCount, totals } = summary;
    const paragraphs = [
      t('payroll.finalizeText', { amount: formatMoney(totals.net) }),
      today <= period.end && t('payroll.finalizeEarly', { end: period.end }),
      warningCount > 0 && t('payroll.finalizeWarnings', { count: warningCount }),
    ];
    const isConfirmed = await confirm({
      title: t('payroll.finalizeTitle', { count: payslipCount }),
      text: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t(warningCount > 0 ? 'payroll.finalizeAnyway' : 'payroll.finalizeConfirm'),
    });
    if (isConfirmed) {
      // The callbacks of `mutate` would not run if the realtime event unmounted this button first.
      await mutation
        .mutateAsync({ acknowledgeWarnings: warningCount > 0 })
        .then(() => showToast(t('payroll.finalized')), showErrorToast);
    }
  }

  return (
    <ActionButton
      label={t('payroll.finalize')}
      disabled={!summary || summary.blockingCount > 0}
      isLoading={mutation.isPending}
      onPress={finalizePeriod}
    />
  );
}
