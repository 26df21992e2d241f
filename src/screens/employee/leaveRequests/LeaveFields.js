import { HALF_DAY_PARTS } from '@hourwell/domain/leaveRequests/schemas';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../../components/FilterTabs';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormSelect } from '../../../components/form/FormSelect';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useMemberBalances } from '../../../queries/leave';
import { useViewer } from '../../../queries/viewer';

/** `values` are the current values of `form`. With `isMemberMissing`, no balance is shown. */
export function LeaveFields({ form, values, leaveTypes, isMemberMissing }) {
  const { t } = useTranslation();
  const { member } = useViewer();
  const balances = useMemberBalances(values.memberId ?? member.id).data?.items;

  function describeBalance(leaveTypeId) {
    const balance = balances?.find(item => item.leaveTypeId === leaveTypeId);
    if (!balance || isMemberMissing) {
      return undefined;
    }
    return balance.requiresBalance
      ? t('leaveRequests.available', { days: balance.availableDays })
      : t('leaveRequests.noBalanceNeeded');
  }

  function keepEndAfterStart(startDate) {
    if (values.endDate < startDate) {
      form.setValue('endDate', startDate);
    }
    form.trigger('endDate');
  }

  return (
    <>
      <FormSelect
        form={form}
        name="leaveTypeId"
        label={t('leaveRequests.type')}
        hint={describeBalance(values.leaveTypeId)}
        options={leaveTypes.map(({ id, name }) => ({
          value: id,
          label: name,
          description: describeBalance(id),
        }))}
      />
      <FieldRow>
        <FormDateTimeInput
          form={form}
          name="startDate"
          label={t('leaveRequests.startDate')}
          onChange={keepEndAfterStart}
        />
        <FormDateTimeInput
          form={form}
          name="endDate"
          label={t('leaveRequests.endDate')}
          onChange={() => form.trigger('endDate')}
        />
      </FieldRow>
      <FormSwitch
        form={form}
        name="halfDay"
        label={t('leaveRequests.halfDay')}
        hint={values.startDate === values.endDate ? undefined : t('leaveRequests.halfDayHint')}
      />
      {values.halfDay ? (
        <FilterTabs
          options={HALF_DAY_PARTS.map(part => ({
            value: part,
            label: t(`leaveRequests.halfDayParts.${part}`),
          }))}
          value={values.halfDayPart}
          onChange={part => form.setValue('halfDayPart', part)}
        />
      ) : null}
      <FormTextInput form={form} name="reason" label={t('leaveRequests.optionalReason')} />
    </>
  );
}
