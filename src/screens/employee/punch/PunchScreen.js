import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { PunchButton } from './PunchButton';
import { PunchStatus } from './PunchStatus';
import { QueuedTaps } from './QueuedTaps';
import { TodayPunches } from './TodayPunches';

export function PunchScreen() {
  return (
    <Page footer={<PunchButton hasSecondaryAction />}>
      <Panel isPadded>
        <PunchStatus />
      </Panel>
      <QueuedTaps />
      <TodayPunches />
      <TimeZoneNote />
    </Page>
  );
}
