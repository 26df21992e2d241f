import { getProposedTimes } from '@hourwell/domain/punches/flags';
import { getMissingPunchTimes } from '@hourwell/domain/punches/timeEntry';
import { instantSchema } from '@hourwell/domain/schemas';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { useDateParam } from '../../../hooks/useDateParam';
import { usePunch } from '../../../queries/punches';
import { useTimesheet } from '../../../queries/timesheets';
import { useViewer } from '../../../queries/viewer';
import { hasDisplayableData } from '../../../utils/queryState';
import { PunchCorrectionForm } from './PunchCorrectionForm';

/**
 * Params are `{ punchId }` or `{ memberId?, date? }`. A conflict adds its suggested `inAt` and
 * `outAt`, and the comma-separated `conflictIds` that saving settles. `reason` prefills that field.
 */
export function PunchCorrectionScreen({ route: { params = {} } }) {
  const { member } = useViewer();
  const [inAt, outAt] = [params.inAt, params.outAt].map(text => instantSchema.safeParse(text).data);
  const formProps = {
    suggestedTimes: inAt || outAt ? { inAt, outAt } : undefined,
    conflictIds: params.conflictIds?.split(','),
    initialReason: params.reason,
  };

  return params.punchId ? (
    <ExistingPunchForm punchId={params.punchId} {...formProps} />
  ) : (
    <MissingPunchForm memberId={params.memberId ?? member.id} {...formProps} />
  );
}

function ExistingPunchForm({ punchId, suggestedTimes, ...formProps }) {
  const punchQuery = usePunch(punchId);
  if (!hasDisplayableData(punchQuery)) {
    return <PlaceholderPage query={punchQuery} />;
  }

  const punch = punchQuery.data;
  return (
    <PunchCorrectionForm
      memberId={punch.memberId}
      fullName={punch.fullName}
      punch={punch}
      defaultTimes={suggestedTimes ?? getProposedTimes(punch)}
      {...formProps}
    />
  );
}

function MissingPunchForm({ memberId, suggestedTimes, ...formProps }) {
  const { org } = useViewer();
  const [date] = useDateParam();
  const timesheetQuery = useTimesheet(memberId, { from: date, to: date });
  if (!hasDisplayableData(timesheetQuery)) {
    return <PlaceholderPage query={timesheetQuery} />;
  }

  const { fullName, dailyTotals } = timesheetQuery.data;
  return (
    <PunchCorrectionForm
      memberId={memberId}
      fullName={fullName}
      defaultTimes={suggestedTimes ?? getMissingPunchTimes(dailyTotals[0], org.timezone)}
      {...formProps}
    />
  );
}
