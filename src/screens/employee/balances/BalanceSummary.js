import { formatDays } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { MetricRow } from '../../../components/MetricRow';
import { spacing } from '../../../theme/tokens';
import { describeLoss, describeTerms } from './balanceText';

export function BalanceSummary({ balance }) {
  const { t } = useTranslation();
  const { requiresBalance, availableDays, pendingDays, usedDays, upcomingLoss } = balance;
  const availableMetric = {
    label: t('leave.available'),
    value: formatDays(availableDays),
    tone: availableDays < 0 ? 'danger' : 'accent',
  };
  const termsText = describeTerms(t, balance);

  return (
    <View style={styles.summary}>
      <MetricRow
        metrics={[
          ...(requiresBalance ? [availableMetric] : []),
          { label: t('leave.pending'), value: formatDays(pendingDays) },
          { label: t('leave.used'), value: formatDays(usedDays) },
        ]}
      />
      <View style={styles.notes}>
        {requiresBalance ? (
          <AppText variant="label">{t('leave.availableHours', balance)}</AppText>
        ) : null}
        <AppText variant="detail">{termsText}</AppText>
      </View>
      {upcomingLoss ? (
        <Callout
          tone="warning"
          icon="alert-circle"
          title={describeLoss(t, upcomingLoss)}
          text={t(`leave.lossHint.${upcomingLoss.cause}`)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  notes: { gap: 2, paddingHorizontal: spacing.xs },
});
