import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { usePunchedInAt } from '../../../stores/punchQueue';
import { PunchButton } from './PunchButton';
import { PunchStatus } from './PunchStatus';
import { QueuedTaps } from './QueuedTaps';

export function PunchScreen({ navigation }) {
  const punchedInAt = usePunchedInAt();

  return (
    <Page
      footer={
        <>
          <PunchButton
            kind={punchedInAt ? 'out' : 'in'}
            onRecorded={() => navigation.popTo('Home')}
          />
          {punchedInAt ? <PunchButton kind="in" isSecondary /> : null}
        </>
      }
    >
      <Panel isPadded>
        <PunchStatus />
      </Panel>
      <QueuedTaps />
    </Page>
  );
}
