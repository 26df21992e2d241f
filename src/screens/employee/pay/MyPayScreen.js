import { formatPeriod } from '@hourwell/domain/payroll/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../../components/FilterTabs';
import { ListItem } from '../../../components/ListItem';
import { Page } from '../../../components/Page';
import { QueryList } from '../../../components/QueryList';
import { StaleDataCallout } from '../../../components/StaleDataCallout';
import { useFormat } from '../../../hooks/useFormat';
import { usePayslips } from '../../../queries/payroll';
import { useMe, useViewer } from '../../../queries/viewer';
import { BenefitSections } from './BenefitSections';

export function MyPayScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { member } = useViewer();
  const meQuery = useMe();
  const payslipsQuery = usePayslips({ memberId: member.id });
  const [tab, setTab] = useState('payslips');

  const options = ['payslips', 'benefits'].map(value => ({ value, label: t(`myPay.${value}`) }));
  const tabs = <FilterTabs options={options} value={tab} onChange={setTab} />;

  if (tab === 'benefits') {
    return (
      <Page>
        <StaleDataCallout query={meQuery} />
        {tabs}
        <BenefitSections member={member} />
      </Page>
    );
  }
  return (
    <QueryList
      query={payslipsQuery}
      header={tabs}
      empty={{ icon: 'file-text', title: t('myPay.noPayslips'), text: t('myPay.noPayslipsHint') }}
      renderItem={({ item }) => (
        <ListItem
          title={formatPeriod(item)}
          description={t('myPay.net', { amount: formatMoney(item.net) })}
          onPress={() => navigation.navigate('Payslip', { id: item.id })}
        />
      )}
    />
  );
}
