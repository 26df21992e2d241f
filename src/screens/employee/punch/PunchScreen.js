import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { ForgottenPunchCallout } from '../corrections/ForgottenPunchCallout';
import { WeekProgress } from '../timesheet/WeekProgress';
import { PunchButton } from './PunchButton';
import { PunchStatus } from './PunchStatus';
import { QueuedTaps } from './QueuedTaps';
import { TodayPunches } from './TodayPunches';

export function PunchScreen() {
  return (
    <Page footer={<PunchButton hasSecondaryAction />}>
      <ForgottenPunchCallout />
      <Panel isPadded>
        <PunchStatus />
        <WeekProgress />
      </Panel>
      <QueuedTaps />
      <TodayPunches />
      <TimeZoneNote />
    </Page>
  );
}
