import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { StaleDataCallout } from '../../../components/StaleDataCallout';
import { useFormat } from '../../../hooks/useFormat';
import { useViewer } from '../../../queries/viewer';
import { FieldItem, RecordSection } from './RecordSection';

export function PayTab({ memberQuery, header }) {
  const { t } = useTranslation();
  const { org } = useViewer();
  const { formatMoney } = useFormat();
  const member = memberQuery.data;
  const amountField = member.payType === 'hourly' ? 'hourlyRate' : 'annualSalary';
  const amount = member[amountField];

  function describeRate(name) {
    if (member[name] !== null) {
      return t('members.ownRate', { rate: member[name] });
    }
    return org[name] === null ? t('members.notSet') : t('members.defaultRate', { rate: org[name] });
  }

  return (
    <Page>
      <StaleDataCallout query={memberQuery} />
      {header}
      <RecordSection member={member} section="pay">
        <FieldItem
          name={amountField}
          text={amount === null ? t('members.notSet') : formatMoney(amount)}
        />
        <FieldItem name="taxRatePct" text={describeRate('taxRatePct')} />
        <FieldItem name="disabilityRatePct" text={describeRate('disabilityRatePct')} />
        <FieldItem name="bankRefMasked" text={member.bankRefMasked} />
      </RecordSection>
      <RecordSection member={member} section="benefits">
        <FieldItem name="insurancePlan" text={member.insurancePlan} isLong />
        <FieldItem name="insurancePolicyNo" text={member.insurancePolicyNo} isLong />
        <FieldItem name="benefits" text={member.benefits.join('\n')} isLong />
        <FieldItem name="privileges" text={member.privileges.join('\n')} isLong />
      </RecordSection>
    </Page>
  );
}
