import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { PageHeading } from '../../../components/PageHeading';
import { QueryView } from '../../../components/QueryView';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useRequest } from '../../../queries/requests';
import { hasDisplayableData } from '../../../utils/queryState';
import { viewByKind } from './kinds';
import { RequestActions } from './RequestActions';
import { RequestHistorySection } from './RequestHistorySection';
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
    <Page footer={hasDisplayableData(requestQuery) ? renderActions(requestQuery.data) : null}>
      <QueryView query={requestQuery}>{request => <RequestDetail request={request} />}</QueryView>
    </Page>
  );
}

function RequestDetail({ request }) {
  const { t } = useTranslation();
  const { getTitleKey, Sections } = viewByKind[request.kind];

  return (
    <>
      <PageHeading title={t(getTitleKey(request))} subtitle={request.fullName}>
        <RequestStatus request={request} />
      </PageHeading>
      <Sections request={request} />
      <RequestHistorySection request={request} />
      <TimeZoneNote />
    </>
  );
}
