import { negateMoney } from '@hourwell/domain/payroll/money';
import { formatPeriod } from '@hourwell/domain/payroll/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormat } from '../../../hooks/useFormat';
import { useHasPermission } from '../../../queries/viewer';
import { spacing } from '../../../theme/tokens';
import { hasDisplayableData } from '../../../utils/queryState';
import { NetPayHeading } from '../../employee/pay/NetPayHeading';
import { EditPeriodSheet } from './EditPeriodSheet';

export function PeriodTotals({ period, summaryQuery }) {
  const { t } = useTranslation();
  const canEdit = useHasPermission('org.manage') && period.state === 'draft';
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    label: t('common.edit'),
    accessibilityLabel: t('payroll.editPeriod'),
    onPress: () => setIsEditing(true),
  };

  return (
    <>
      <SectionHeader title={formatPeriod(period)} action={canEdit ? editAction : undefined} />
      <Panel isPadded>
        {hasDisplayableData(summaryQuery) ? (
          <TotalLines state={period.state} totals={summaryQuery.data.totals} />
        ) : (
          <QueryPlaceholder query={summaryQuery} />
        )}
      </Panel>
      {isEditing ? <EditPeriodSheet period={period} onClose={() => setIsEditing(false)} /> : null}
    </>
  );
}

function TotalLines({ state, totals: { gross, tax, disability, bonus, net } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const amountByField = {
    gross,
    tax: negateMoney(tax),
    disability: negateMoney(disability),
    bonus,
  };

  return (
    <>
      <NetPayHeading label={t('payroll.totalNet')} net={net} state={state} />
      <View style={styles.lines}>
        {Object.entries(amountByField).map(([field, amount]) => (
          <View key={field} accessible style={styles.line}>
            <AppText variant="detail">{t(`payslip.${field}`)}</AppText>
            <AppText variant="detail">{formatMoney(amount)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
