import { useTranslation } from 'react-i18next';
import { DetailLines } from '../../../components/DetailLines';
import { useLeaveDatesFormatter } from '../../employee/leaveRequests/useLeaveDatesFormatter';
import { ApprovalListItem } from './ApprovalListItem';

export function LeaveApprovalItem({ request, onPress }) {
  const { t } = useTranslation();
  const formatLeaveDates = useLeaveDatesFormatter();
  const { leaveTypeName, days } = request;

  return (
    <ApprovalListItem
      request={request}
      summary={t('approvals.leaveSummary', { leaveTypeName, days })}
      onPress={onPress}
    >
      <DetailLines
        lines={[{ label: t('approvals.leaveDates'), text: formatLeaveDates(request) }]}
      />
    </ApprovalListItem>
  );
}
