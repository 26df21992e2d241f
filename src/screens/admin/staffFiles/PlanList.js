import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { FilterTabs } from '../../../components/FilterTabs';
import { MetricRow } from '../../../components/MetricRow';
import { QueryList } from '../../../components/QueryList';
import { ColumnItem } from './ColumnItem';
import { PlannedRowItem } from './PlannedRowItem';

// An overwritten value needs the closest look, so those rows lead.
const ACTION_ORDER = ['updated', 'created', 'skipped', 'unchanged'];

/** The result of a dry run: what happens to each person, and how each column was understood. */
export function PlanList({ plan, header, footer }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('people');
  const { columns } = plan;
  const rows = useMemo(
    () => ACTION_ORDER.flatMap(action => plan.rows.filter(row => row.action === action)),
    [plan],
  );
  const tabs = [
    { value: 'people', label: t('staffFiles.people'), count: rows.length },
    { value: 'columns', label: t('staffFiles.columns'), count: columns.length },
  ];
  const listPropsByTab = {
    people: {
      query: { data: { items: rows } },
      getKey: ({ row }) => `row ${row}`,
      renderItem: ({ item }) => <PlannedRowItem row={item} columns={columns} />,
    },
    columns: {
      query: { data: { items: columns } },
      getKey: ({ index }) => `column ${index}`,
      renderItem: ({ item }) => <ColumnItem column={item} />,
    },
  };

  return (
    <QueryList
      {...listPropsByTab[tab]}
      header={
        <>
          {header}
          <PlanSummary plan={plan} />
          <FilterTabs options={tabs} value={tab} onChange={setTab} />
        </>
      }
      footer={footer}
    />
  );
}

function PlanSummary({ plan }) {
  const { t } = useTranslation();
  const ignoredHeaders = plan.columns.filter(({ field }) => !field).map(({ header }) => header);
  const skippedBalances = plan.rows.flatMap(row => row.balances).filter(item => item.isSkipped);
  const metrics = [
    { label: t('staffFiles.actions.created'), value: plan.createdCount },
    { label: t('staffFiles.actions.updated'), value: plan.updatedCount },
    { label: t('staffFiles.actions.unchanged'), value: plan.unchangedCount + plan.skippedCount },
  ];
  const describeNames = (key, names) => t(key, { count: names.length, names: names.join(', ') });

  return (
    <>
      <MetricRow metrics={metrics} />
      {ignoredHeaders.length > 0 ? (
        <Callout
          tone="warning"
          icon="eye-off"
          text={describeNames('staffFiles.ignoredColumns', ignoredHeaders)}
        />
      ) : null}
      {plan.newTeamNames.length > 0 ? (
        <Callout icon="users" text={describeNames('staffFiles.newTeams', plan.newTeamNames)} />
      ) : null}
      {skippedBalances.length > 0 ? (
        <Callout text={t('staffFiles.skippedBalances', { count: skippedBalances.length })} />
      ) : null}
    </>
  );
}
