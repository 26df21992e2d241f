import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useRequest } from '../../../queries/requests';
import { DetailHeading } from '../corrections/DetailHeading';
import { viewByKind } from './kinds';
import { RequestActions } from './RequestActions';
import { RequestProgressSection } from './RequestProgressSection';

export function RequestDetailScreen({ route }) {
  const requestQuery = useRequest(route.params.id);
  const hasActions = requestQuery.data?.canDecide || requestQuery.data?.canCancel;

  return (
    <Page footer={hasActions ? <RequestActions request={requestQuery.data} /> : null}>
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
        <RequestStateLabel state={request.state} />
      </DetailHeading>
      <Sections request={request} />
      <RequestProgressSection request={request} />
      <TimeZoneNote />
    </>
  );
}
