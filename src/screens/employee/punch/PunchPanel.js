import { Panel } from '../../../components/Panel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { usePunchedInAt } from '../../../stores/punchQueue';
import { PunchButton } from './PunchButton';
import { PunchStatus } from './PunchStatus';
import { QueuedTaps } from './QueuedTaps';

/** Home's punch button, with the member's state and unsent taps. */
export function PunchPanel() {
  const punchedInAt = usePunchedInAt();

  return (
    <>
      <Panel isPadded>
        <PunchStatus />
        <PunchButton kind={punchedInAt ? 'out' : 'in'} />
        <TimeZoneNote />
      </Panel>
      <QueuedTaps />
    </>
  );
}
