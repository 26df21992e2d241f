import { formatPeriod } from '@hourwell/domain/payroll/periods';
import { periodUpdateSchema } from '@hourwell/domain/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useDeletePeriod, useUpdatePeriod } from '../../../queries/payroll';
import { showErrorToast, showToast } from '../../../utils/toast';

export function EditPeriodSheet({ period, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const deleteMutation = useDeletePeriod(period.id);
  const form = useApiForm({
    schema: periodUpdateSchema,
    defaultValues: { periodsPerYear: period.periodsPerYear },
    mutation: useUpdatePeriod(period.id),
    onSuccess: onClose,
  });

  function leavePeriod() {
    showToast(t('payroll.deleted'));
    navigation.popTo('Payroll');
  }

  async function deletePeriod() {
    const isConfirmed = await confirm({
      title: t('payroll.deleteTitle'),
      text: t('payroll.deleteText'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(undefined, { onSuccess: leavePeriod, onError: showErrorToast });
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('payroll.editPeriod')}
      subtitle={formatPeriod(period)}
      submitLabel={t('common.save')}
      secondaryAction={
        <ActionButton
          variant="danger"
          label={t('payroll.delete')}
          isLoading={deleteMutation.isPending}
          onPress={deletePeriod}
        />
      }
      onClose={onClose}
    >
      <FormNumberInput
        form={form}
        name="periodsPerYear"
        label={t('payroll.periodsPerYear')}
        hint={t('payroll.periodsPerYearHint')}
      />
    </FormSheet>
  );
}
