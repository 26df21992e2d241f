import { formatPeriod } from '@hourwell/domain/payroll/periods';
import { isBlockingWarning } from '@hourwell/domain/payroll/warnings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { useHasPermission } from '../../../queries/viewer';

export function getWarningKey({ code, memberId, recordId }) {
  return `${code}:${recordId ?? memberId}`;
}

/** Returns the route name and params of the screen that resolves a warning. */
function getWarningRoute({ code, memberId, recordId, payslipId }, isAdmin) {
  switch (code) {
    case 'unreviewed_flag':
    case 'open_punch':
      return ['PunchDetail', { id: recordId }];
    case 'punch_conflict':
      return ['PunchReview'];
    case 'pending_request':
      return ['RequestDetail', { id: recordId }];
    case 'pending_leave':
      return ['LeaveRequest', { id: recordId }];
    case 'pay_rate_unset':
      return ['Employee', { id: memberId, tab: 'pay' }];
    case 'deduction_rate_unset':
      return isAdmin ? ['OrgSettings'] : ['Employee', { id: memberId, tab: 'pay' }];
    default:
      // A member who left before this period has only the earlier payslip, `recordId`.
      return ['Payslip', payslipId ? { id: payslipId, edit: 'adjustment' } : { id: recordId }];
  }
}

export function WarningListItem({ warning, isNameShown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const isAdmin = useHasPermission('org.manage');

  const title = t(`payroll.warningTitles.${warning.code}`);
  const textValues =
    warning.code === 'earlier_hours_changed'
      ? { period: formatPeriod(warning), amount: formatMoney(warning.grossDifference) }
      : { date: warning.date, days: warning.days };

  return (
    <ListItem
      title={isNameShown ? warning.fullName : title}
      onPress={() => navigation.navigate(...getWarningRoute(warning, isAdmin))}
    >
      {isNameShown ? (
        <StatusLabel tone={isBlockingWarning(warning) ? 'danger' : 'warning'} label={title} />
      ) : null}
      <AppText variant="detail">{t(`payroll.warningTexts.${warning.code}`, textValues)}</AppText>
    </ListItem>
  );
}
