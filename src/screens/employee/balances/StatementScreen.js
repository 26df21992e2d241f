import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { PageHeading } from '../../../components/PageHeading';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { QueryList } from '../../../components/QueryList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useBalance, useStatement } from '../../../queries/leave';
import { useHasPermission, useViewer } from '../../../queries/viewer';
import { hasDisplayableData } from '../../../utils/queryState';
import { AdjustmentSheet } from '../../admin/leave/AdjustmentSheet';
import { MemberRateSheet } from '../../admin/leave/MemberRateSheet';
import { BalanceSummary } from './BalanceSummary';
import { ProjectionSheet } from './ProjectionSheet';
import { StatementItem } from './StatementItem';

export function StatementScreen({ route }) {
  const { t } = useTranslation();
  const balanceQuery = useBalance(route.params);
  const statementQuery = useStatement(route.params);
  const balance = balanceQuery.data;

  if (!hasDisplayableData(balanceQuery)) {
    return <PlaceholderPage query={balanceQuery} />;
  }
  return (
    <QueryList
      query={statementQuery}
      header={
        <>
          <PageHeading title={balance.leaveTypeName} subtitle={balance.fullName} />
          <BalanceSummary balance={balance} />
          {balance.requiresBalance ? <BalanceActions balance={balance} /> : null}
          <SectionHeader title={t('leave.statement.history')} />
        </>
      }
      empty={{
        icon: 'file-text',
        title: t('leave.statement.empty'),
        text: t('leave.statement.emptyHint'),
      }}
      renderItem={({ item }) => <StatementItem entry={item} hasTotal={balance.requiresBalance} />}
    />
  );
}

function BalanceActions({ balance }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const canEdit = useHasPermission('org.manage');
  const isOwnBalance = useViewer().member.id === balance.memberId;
  const hasOwnRate = balance.ownAccrualDaysPerMonth !== null || balance.ownCapDays !== null;
  const projectionTitle = t(isOwnBalance ? 'leave.projection.ownTitle' : 'leave.projection.title');
  const sheetProps = { balance, onClose: () => setSheetName(null) };

  return (
    <ListSection>
      <ListItem
        icon="trending-up"
        title={projectionTitle}
        onPress={() => setSheetName('projection')}
      />
      {canEdit ? (
        <>
          <ListItem
            icon="edit-2"
            title={t('leave.adjustment.title')}
            onPress={() => setSheetName('adjustment')}
          />
          <ListItem
            icon="sliders"
            title={t('leave.memberRate.title')}
            value={t(hasOwnRate ? 'leave.memberRate.isSet' : 'common.none')}
            onPress={() => setSheetName('memberRate')}
          />
        </>
      ) : null}
      {sheetName === 'projection' ? (
        <ProjectionSheet {...sheetProps} title={projectionTitle} />
      ) : null}
      {sheetName === 'adjustment' ? <AdjustmentSheet {...sheetProps} /> : null}
      {sheetName === 'memberRate' ? <MemberRateSheet {...sheetProps} /> : null}
    </ListSection>
  );
}
