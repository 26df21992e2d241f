import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FilterTabs } from '../../../components/FilterTabs';
import { Page } from '../../../components/Page';
import { QueryList } from '../../../components/QueryList';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SearchInput } from '../../../components/SearchInput';
import { usePayPeriod, usePeriodPayslips, usePeriodSummary } from '../../../queries/payroll';
import { hasDisplayableData } from '../../../utils/queryState';
import { PayeeListItem } from './PayeeListItem';
import { PeriodActions } from './PeriodActions';
import { PeriodTotals } from './PeriodTotals';
import { WarningListItem, getWarningKey } from './WarningListItem';

export function PayPeriodScreen({ route }) {
  const periodQuery = usePayPeriod(route.params.id);

  return hasDisplayableData(periodQuery) ? (
    <PeriodDetails key={route.params.id} period={periodQuery.data} />
  ) : (
    <Page>
      <QueryPlaceholder query={periodQuery} />
    </Page>
  );
}

function PeriodDetails({ period }) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState('payslips');
  const [search, setSearch] = useState('');
  const payslipsQuery = usePeriodPayslips(period.id, { search });
  const summaryQuery = usePeriodSummary(period.id);
  const summary = summaryQuery.data;
  const isDraft = period.state === 'draft';
  const tab = isDraft ? selectedTab : 'payslips';

  function selectTab(value) {
    if (value !== tab) {
      setSelectedTab(value);
      setSearch('');
    }
  }

  const listPropsByTab = {
    payslips: {
      query: payslipsQuery,
      renderItem: ({ item }) => <PayeeListItem payslip={item} />,
      empty: search
        ? { icon: 'search', title: t('common.noMatches'), text: t('common.noMatchesHint') }
        : { icon: 'users', title: t('payroll.noPayees'), text: t('payroll.noPayeesHint') },
    },
    warnings: {
      query: { ...summaryQuery, data: summary && { items: summary.warnings } },
      getKey: getWarningKey,
      renderItem: ({ item }) => <WarningListItem warning={item} showsName />,
      empty: {
        icon: 'check-circle',
        title: t('payroll.noWarnings'),
        text: t('payroll.noWarningsHint'),
      },
    },
  };
  const tabOptions = [
    { value: 'payslips', label: t('payroll.payslips'), count: summary?.payslipCount },
    { value: 'warnings', label: t('payroll.warnings'), count: summary?.warningCount },
  ];

  return (
    <QueryList
      {...listPropsByTab[tab]}
      header={
        <>
          <PeriodTotals period={period} summaryQuery={summaryQuery} />
          {isDraft ? <FilterTabs options={tabOptions} value={tab} onChange={selectTab} /> : null}
          {tab === 'payslips' ? (
            <SearchInput onSearch={setSearch} />
          ) : (
            <WarningLimitNote summary={summary} />
          )}
        </>
      }
      footer={<PeriodActions period={period} summary={summary} />}
    />
  );
}

function WarningLimitNote({ summary }) {
  const { t } = useTranslation();

  if (!summary || summary.warnings.length === summary.warningCount) {
    return null;
  }
  return (
    <AppText variant="detail">
      {t('payroll.warningLimit', { count: summary.warnings.length })}
    </AppText>
  );
}
