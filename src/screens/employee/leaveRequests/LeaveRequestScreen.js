import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { PageHeading } from '../../../components/PageHeading';
import { QueryView } from '../../../components/QueryView';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useLeaveRequest } from '../../../queries/leaveRequests';
import { hasDisplayableData } from '../../../utils/queryState';
import { LeaveDecisionSheet } from '../../manager/approvals/LeaveDecisionSheet';
import { CancelLeaveSheet } from './CancelLeaveSheet';
import { LeaveDaysItem } from './LeaveDaysItem';
import { LeaveTimeline } from './LeaveTimeline';
import { ShortenLeaveSheet } from './ShortenLeaveSheet';
import { useLeaveDatesFormatter } from './useLeaveDatesFormatter';

const SHEET_BY_ACTION = {
  decide: LeaveDecisionSheet,
  cancel: CancelLeaveSheet,
  shorten: ShortenLeaveSheet,
};

export function LeaveRequestScreen({ route }) {
  const requestQuery = useLeaveRequest(route.params.id);
  const [action, setAction] = useState(null);
  const request = requestQuery.data;
  // Whoever can decide or shorten a request can also cancel it.
  const hasActions = hasDisplayableData(requestQuery) && request.canCancel;
  const ActionSheet = SHEET_BY_ACTION[action];

  return (
    <>
      <Page footer={hasActions ? <LeaveActions request={request} onSelect={setAction} /> : null}>
        <QueryView query={requestQuery}>{() => <LeaveDetails request={request} />}</QueryView>
      </Page>
      {ActionSheet ? <ActionSheet request={request} onClose={() => setAction(null)} /> : null}
    </>
  );
}

function LeaveDetails({ request }) {
  const { t } = useTranslation();
  const formatLeaveDates = useLeaveDatesFormatter();
  const { fullName, leaveTypeName, state, reason } = request;

  return (
    <>
      <PageHeading title={leaveTypeName} subtitle={fullName}>
        <RequestStateLabel state={state} />
      </PageHeading>
      <ListSection>
        <LeaveDaysItem title={formatLeaveDates(request)} request={request} />
        {reason ? <ListItem title={t('leaveRequests.reason')} description={reason} /> : null}
      </ListSection>
      <LeaveTimeline request={request} />
      <TimeZoneNote />
    </>
  );
}

function LeaveActions({ request: { canDecide, canShorten }, onSelect }) {
  const { t } = useTranslation();

  return (
    <>
      {canDecide ? (
        <ActionButton label={t('leaveRequests.decide')} onPress={() => onSelect('decide')} />
      ) : null}
      <ButtonRow>
        {canShorten ? (
          <ActionButton
            variant="secondary"
            label={t('leaveRequests.shorten')}
            onPress={() => onSelect('shorten')}
          />
        ) : null}
        <ActionButton
          variant="danger"
          label={t('leaveRequests.cancel')}
          onPress={() => onSelect('cancel')}
        />
      </ButtonRow>
    </>
  );
}
