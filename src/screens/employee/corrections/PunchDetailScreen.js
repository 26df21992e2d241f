import { formatDate } from '@hourwell/domain/format';
import { getPunchHours } from '@hourwell/domain/punches/corrections';
import { getProposedTimes } from '@hourwell/domain/punches/flags';
import { getDateInZone } from '@hourwell/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { PageHeading } from '../../../components/PageHeading';
import { QueryView } from '../../../components/QueryView';
import { StatusLabel } from '../../../components/StatusLabel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { usePunch } from '../../../queries/punches';
import { useViewer } from '../../../queries/viewer';
import { RequestListItem } from '../requests/RequestListItem';
import { PunchActions } from './PunchActions';
import { PunchHistorySection } from './PunchHistorySection';
import { PunchSummary } from './PunchSummary';

const TONE_BY_STATUS = { open: 'success', closed: 'neutral', corrected: 'info', voided: 'danger' };

export function PunchDetailScreen({ route }) {
  const { member } = useViewer();
  const punchQuery = usePunch(route.params.id);
  const punch = punchQuery.data;
  const isOwn = punch?.memberId === member.id;
  const hasActions = (isOwn || punch?.canReview) && punch.status !== 'voided';

  return (
    <Page footer={hasActions ? <PunchActions punch={punch} /> : null}>
      <QueryView query={punchQuery}>{() => <PunchDetail punch={punch} isOwn={isOwn} />}</QueryView>
    </Page>
  );
}

function PunchStatusLabel({ punch }) {
  const { t } = useTranslation();
  const { formatFlags } = usePunchFormat();

  if (punch.flags.length > 0) {
    return (
      <StatusLabel
        tone="warning"
        label={t('corrections.awaitingReview', { flags: formatFlags(punch.flags) })}
      />
    );
  }
  return (
    <StatusLabel
      tone={TONE_BY_STATUS[punch.status]}
      label={t(`corrections.statuses.${punch.status}`, {
        hours: punch.outAt && getPunchHours(punch),
      })}
    />
  );
}

function PunchDetail({ punch, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = getDateInZone(getProposedTimes(punch).inAt, useViewer().org.timezone);

  return (
    <>
      <PageHeading title={isOwn ? formatDate(date) : punch.fullName}>
        <PunchStatusLabel punch={punch} />
      </PageHeading>
      <PunchSummary punch={punch} />
      {punch.pendingRequests.length > 0 ? (
        <ListSection title={t('requests.pending')}>
          {punch.pendingRequests.map(request => (
            <RequestListItem
              key={request.id}
              request={request}
              onPress={() => navigation.navigate('RequestDetail', { id: request.id })}
            />
          ))}
        </ListSection>
      ) : null}
      <PunchHistorySection punch={punch} />
      <ListSection>
        <ListItem
          icon="list"
          title={t('corrections.openTimesheet')}
          onPress={() => navigation.navigate('Timesheet', { memberId: punch.memberId, date })}
        />
      </ListSection>
      <TimeZoneNote />
    </>
  );
}
