import { useTranslation } from 'react-i18next';
import { DetailLines } from '../../../components/DetailLines';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { useTimeLines } from '../../employee/corrections/useTimeLines';
import { RequestListItem } from '../../employee/requests/RequestListItem';

export function ReviewListItem({ item, onPress }) {
  const { t } = useTranslation();
  const { appendHoursEffect, formatFlags } = usePunchFormat();
  const { listConflictLines, listPunchLines } = useTimeLines();

  if (item.type === 'request') {
    return <RequestListItem request={item} isForApprover onPress={onPress} />;
  }

  const { tone, label, lines } =
    item.type === 'conflict'
      ? {
          tone: 'danger',
          label: t(`conflicts.titles.${item.kind}`),
          lines: listConflictLines(item),
        }
      : { tone: 'warning', label: formatFlags(item.flags), lines: listPunchLines(item) };
  return (
    <ListItem title={item.fullName} hasChevron={false} onPress={onPress}>
      <StatusLabel tone={tone} label={appendHoursEffect(label, item.hoursEffect)} />
      <DetailLines lines={lines} />
    </ListItem>
  );
}
