import { getProposedTimes } from '@hourwell/domain/punches/flags';
import { getMissingPunchTimes } from '@hourwell/domain/punches/timeEntry';
import { instantSchema } from '@hourwell/domain/schemas';
import { Page } from '../../../components/Page';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { useDateParam } from '../../../hooks/useDateParam';
import { usePunch } from '../../../queries/punches';
import { useTimesheet } from '../../../queries/timesheets';
import { useViewer } from '../../../queries/viewer';
import { hasDisplayableData } from '../../../utils/queryState';
import { PunchCorrectionForm } from './PunchCorrectionForm';

/**
 * Params are `{ punchId }` or `{ memberId?, date? }`. A conflict adds its suggested `inAt` and
 * `outAt`, and the comma-separated `conflictIds` that saving settles.
 */
export function PunchCorrectionScreen({ route: { params = {} } }) {
  const { member } = useViewer();
  const [inAt, outAt] = [params.inAt, params.outAt].map(text => instantSchema.safeParse(text).data);
  const conflictProps = {
    suggestedTimes: inAt || outAt ? { inAt, outAt } : undefined,
    conflictIds: params.conflictIds?.split(','),
  };

  return params.punchId ? (
    <ExistingPunchForm punchId={params.punchId} {...conflictProps} />
  ) : (
    <MissingPunchForm memberId={params.memberId ?? member.id} {...conflictProps} />
  );
}

function FormPlaceholder({ query }) {
  return (
    <Page>
      <QueryPlaceholder query={query} />
    </Page>
  );
}

function ExistingPunchForm({ punchId, suggestedTimes, conflictIds }) {
  const punchQuery = usePunch(punchId);
  if (!hasDisplayableData(punchQuery)) {
    return <FormPlaceholder query={punchQuery} />;
  }

  const punch = punchQuery.data;
  return (
    <PunchCorrectionForm
      memberId={punch.memberId}
      fullName={punch.fullName}
      punch={punch}
      defaultTimes={suggestedTimes ?? getProposedTimes(punch)}
      conflictIds={conflictIds}
    />
  );
}

function MissingPunchForm({ memberId, suggestedTimes, conflictIds }) {
  const { org } = useViewer();
  const [date] = useDateParam();
  const timesheetQuery = useTimesheet(memberId, { from: date, to: date });
  if (!hasDisplayableData(timesheetQuery)) {
    return <FormPlaceholder query={timesheetQuery} />;
  }

  const { fullName, dailyTotals } = timesheetQuery.data;
  return (
    <PunchCorrectionForm
      memberId={memberId}
      fullName={fullName}
      defaultTimes={suggestedTimes ?? getMissingPunchTimes(dailyTotals[0], org.timezone)}
      conflictIds={conflictIds}
    />
  );
}
