import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { FilterTabs } from '../../../components/FilterTabs';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { QueryList } from '../../../components/QueryList';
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
    <PlaceholderPage query={periodQuery} />
  );
}

function PeriodDetails({ period }) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState('payslips');
  const [search, setSearch] = useState('');
  const summaryQuery = usePeriodSummary(period);
  const summary = summaryQuery.data;
  const payslipsQuery = usePeriodPayslips(period, { search, isLive: summary?.isLive });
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
      renderItem: ({ item }) => <WarningListItem warning={item} isNameShown />,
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
          {isDraft && summary?.isLive === false ? (
            <Callout icon="refresh-cw" text={t('payroll.largePeriod')} />
          ) : null}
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
