import { Panel } from '../../../components/Panel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { ForgottenPunchCallout } from '../corrections/ForgottenPunchCallout';
import { WeekProgress } from '../timesheet/WeekProgress';
import { PunchButton } from './PunchButton';
import { PunchStatus } from './PunchStatus';
import { QueuedTaps } from './QueuedTaps';

/** Home's punch button, with the member's state, week and unsent taps. */
export function PunchPanel() {
  return (
    <>
      <ForgottenPunchCallout />
      <Panel isPadded>
        <PunchStatus />
        <PunchButton />
        <WeekProgress />
        <TimeZoneNote />
      </Panel>
      <QueuedTaps />
    </>
  );
}
