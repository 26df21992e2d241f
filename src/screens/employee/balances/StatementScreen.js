import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryList } from '../../../components/QueryList';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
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
    return (
      <Page>
        <QueryPlaceholder query={balanceQuery} />
      </Page>
    );
  }
  return (
    <QueryList
      query={statementQuery}
      header={
        <>
          <View>
            <AppText variant="title" role="heading">
              {balance.leaveTypeName}
            </AppText>
            <AppText variant="detail">{balance.fullName}</AppText>
          </View>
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
  const [openSheet, setOpenSheet] = useState(null);
  const canEdit = useHasPermission('org.manage');
  const isOwnBalance = useViewer().member.id === balance.memberId;
  const hasOwnRate = balance.ownAccrualDaysPerMonth !== null || balance.ownCapDays !== null;
  const projectionTitle = t(isOwnBalance ? 'leave.projection.ownTitle' : 'leave.projection.title');
  const sheetProps = { balance, onClose: () => setOpenSheet(null) };

  return (
    <ListSection>
      <ListItem
        icon="trending-up"
        title={projectionTitle}
        onPress={() => setOpenSheet('projection')}
      />
      {canEdit ? (
        <>
          <ListItem
            icon="edit-2"
            title={t('leave.adjustment.title')}
            onPress={() => setOpenSheet('adjustment')}
          />
          <ListItem
            icon="sliders"
            title={t('leave.memberRate.title')}
            value={t(hasOwnRate ? 'leave.memberRate.isSet' : 'common.none')}
            onPress={() => setOpenSheet('memberRate')}
          />
        </>
      ) : null}
      {openSheet === 'projection' ? (
        <ProjectionSheet {...sheetProps} title={projectionTitle} />
      ) : null}
      {openSheet === 'adjustment' ? <AdjustmentSheet {...sheetProps} /> : null}
      {openSheet === 'memberRate' ? <MemberRateSheet {...sheetProps} /> : null}
    </ListSection>
  );
}
