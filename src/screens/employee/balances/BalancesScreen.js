import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { useMemberBalances } from '../../../queries/leave';
import { useViewer } from '../../../queries/viewer';
import { spacing } from '../../../theme/tokens';
import { BalanceListItem } from './BalanceListItem';
import { BalanceSummary } from './BalanceSummary';
import { NoLeaveTypesView } from './NoLeaveTypesView';
import { useOpenStatement } from './useOpenStatement';

export function BalancesScreen() {
  const balancesQuery = useMemberBalances(useViewer().member.id);

  return (
    <Page>
      <QueryView query={balancesQuery}>
        {({ items }) => (items.length > 0 ? <Balances balances={items} /> : <NoLeaveTypesView />)}
      </QueryView>
    </Page>
  );
}

function Balances({ balances }) {
  const { t } = useTranslation();
  const trackedBalances = balances.filter(balance => balance.requiresBalance);
  const untrackedBalances = balances.filter(balance => !balance.requiresBalance);

  return (
    <>
      {trackedBalances.map(balance => (
        <TrackedBalance key={balance.leaveTypeId} balance={balance} />
      ))}
      {untrackedBalances.length > 0 ? (
        <ListSection title={t('leave.untrackedTypes')}>
          {untrackedBalances.map(balance => (
            <BalanceListItem key={balance.leaveTypeId} balance={balance} />
          ))}
        </ListSection>
      ) : null}
      <ListSection>
        <MenuItem routeName="ApplyLeave" icon="plus-circle" />
        <MenuItem routeName="LeavePolicy" icon="book-open" />
      </ListSection>
    </>
  );
}

function TrackedBalance({ balance }) {
  const { t } = useTranslation();
  const openStatement = useOpenStatement();

  return (
    <View style={styles.section}>
      <SectionHeader
        title={balance.leaveTypeName}
        action={{
          label: t('screens.Statement'),
          accessibilityLabel: t('leave.statement.open', balance),
          onPress: () => openStatement(balance),
        }}
      />
      {/* A screen reader reads the figures one by one, and uses the header's link. */}
      <Pressable
        accessible={false}
        onPress={() => openStatement(balance)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <BalanceSummary balance={balance} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  pressed: { opacity: 0.6 },
});
