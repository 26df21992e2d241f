import { formatReportRange } from '@hourwell/domain/reports/ranges';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { useShareChart, useShareTable } from '../../../queries/reports';
import { showErrorToast } from '../../../utils/toast';
import { hasChart } from './ChartPanel';

export function ShareSheet({ report, chartRef, onClose }) {
  const { t } = useTranslation();
  const chartMutation = useShareChart(report, chartRef);
  const tableMutation = useShareTable(report);

  const getButtonProps = mutation => ({
    variant: 'secondary',
    isLoading: mutation.isPending,
    onPress: () => mutation.mutate(undefined, { onSuccess: onClose, onError: showErrorToast }),
  });

  return (
    <ModalSheet
      title={t('reports.shareTitle')}
      subtitle={`${t(`reports.types.${report.type}.title`)}\n${formatReportRange(report.range)}`}
      onClose={onClose}
    >
      {hasChart(report) ? (
        <ActionButton
          {...getButtonProps(chartMutation)}
          icon="image"
          label={t('reports.shareChart')}
        />
      ) : null}
      <ActionButton
        {...getButtonProps(tableMutation)}
        icon="file-text"
        label={t('reports.shareTable')}
      />
    </ModalSheet>
  );
}
