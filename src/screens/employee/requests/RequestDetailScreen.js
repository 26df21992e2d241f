import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useRequest } from '../../../queries/requests';
import { DetailHeading } from '../corrections/DetailHeading';
import { viewByKind } from './kinds';
import { RequestActions } from './RequestActions';
import { RequestProgressSection } from './RequestProgressSection';
import { RequestStatus } from './RequestStatus';
import { SwapAnswerActions } from './SwapAnswerActions';

function renderActions(request) {
  if (request.canAnswer) {
    return <SwapAnswerActions request={request} />;
  }
  return request.canDecide || request.canCancel ? <RequestActions request={request} /> : null;
}

export function RequestDetailScreen({ route }) {
  const requestQuery = useRequest(route.params.id);

  return (
    <Page footer={requestQuery.data && renderActions(requestQuery.data)}>
      <QueryView query={requestQuery}>{request => <RequestDetail request={request} />}</QueryView>
    </Page>
  );
}

function RequestDetail({ request }) {
  const { t } = useTranslation();
  const { getTitleKey, Sections } = viewByKind[request.kind];

  return (
    <>
      <DetailHeading title={t(getTitleKey(request))}>
        <RequestStatus request={request} />
      </DetailHeading>
      <Sections request={request} />
      <RequestProgressSection request={request} />
      <TimeZoneNote />
    </>
  );
}
