import { memberRateSchema } from '@hourwell/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSetMemberRate } from '../../../queries/leave';
import { showToast } from '../../../utils/toast';
import { FormRateInput, buildRateInput, getRateValues } from './FormRateInput';

export function MemberRateSheet({ balance, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: memberRateSchema,
    defaultValues: {
      memberId: balance.memberId,
      leaveTypeId: balance.leaveTypeId,
      capDays: balance.ownCapDays,
      ...getRateValues(balance.ownAccrualDaysPerMonth),
    },
    buildInput: buildRateInput,
    mutation: useSetMemberRate(),
    onSuccess() {
      showToast(t('leave.memberRate.saved'));
      onClose();
    },
  });
  const emptyHint = t('leave.memberRate.emptyHint');

  return (
    <FormSheet
      form={form}
      title={t('leave.memberRate.title')}
      subtitle={t('leave.account', balance)}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormRateInput form={form} emptyHint={emptyHint} />
      <FormNumberInput form={form} name="capDays" label={t('leave.capDays')} hint={emptyHint} />
      <AppText variant="detail">{t('leave.changeNote')}</AppText>
    </FormSheet>
  );
}
