import { leaveTypeCreationSchema } from '@hourwell/domain/leave/schemas';
import { UNTRACKED_TERMS } from '@hourwell/domain/leave/starterTypes';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormPage } from '../../../components/form/FormPage';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSaveLeaveType } from '../../../queries/leave';
import { showToast } from '../../../utils/toast';
import { FormRateInput, buildRateInput, getRateValues } from './FormRateInput';

function getDefaultValues({
  name = '',
  paid = true,
  requiresBalance = true,
  accrualDaysPerMonth = null,
  capDays = null,
  carryOver = true,
} = {}) {
  return { name, paid, requiresBalance, capDays, carryOver, ...getRateValues(accrualDaysPerMonth) };
}

function buildInput(values) {
  const { name, paid, requiresBalance } = values;
  return requiresBalance ? buildRateInput(values) : { name, paid, ...UNTRACKED_TERMS };
}

/** Edits `leaveType`, or creates a type without it. `children` follow the fields. */
export function LeaveTypeForm({ leaveType, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useApiForm({
    schema: leaveTypeCreationSchema,
    defaultValues: getDefaultValues(leaveType),
    buildInput,
    mutation: useSaveLeaveType(leaveType?.id),
    onSuccess() {
      showToast(t('leave.typeForm.saved'));
      navigation.goBack();
    },
  });
  const values = useWatch({ control: form.control });
  const isCapZero =
    values.requiresBalance && values.accrualDaysPerMonth > 0 && values.capDays === 0;

  return (
    <FormPage
      form={form}
      submitLabel={t(leaveType ? 'common.save' : 'leave.typeForm.add')}
      blockedReason={isCapZero ? t('leave.typeForm.zeroCap') : undefined}
    >
      <FormTextInput form={form} name="name" label={t('leave.name')} />
      <FormSwitch form={form} name="paid" label={t('leave.paid')} />
      <FormSwitch
        form={form}
        name="requiresBalance"
        label={t('leave.typeForm.requiresBalance')}
        hint={t('leave.typeForm.requiresBalanceHint')}
      />
      {values.requiresBalance ? (
        <>
          <FormRateInput form={form} emptyHint={t('leave.typeForm.rateHint')} />
          <FormNumberInput
            form={form}
            name="capDays"
            label={t('leave.capDays')}
            hint={t('leave.typeForm.capHint')}
          />
          <FormSwitch
            form={form}
            name="carryOver"
            label={t('leave.typeForm.carryOver')}
            hint={t('leave.typeForm.carryOverHint')}
          />
          {leaveType ? <AppText variant="detail">{t('leave.changeNote')}</AppText> : null}
        </>
      ) : null}
      {children}
    </FormPage>
  );
}
