import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { StaleDataCallout } from '../../../components/StaleDataCallout';
import { TopBar } from '../../../components/TopBar';
import { usePunchState } from '../../../queries/punches';
import { useHasPermission } from '../../../queries/viewer';
import { BalancesSection } from '../balances/BalancesSection';
import { MessagesMenuItem } from '../messages/MessagesMenuItem';
import { NotificationBell } from '../notifications/NotificationBell';
import { PunchPanel } from '../punch/PunchPanel';
import { Greeting } from './Greeting';
import { HomeMenu } from './HomeMenu';
import { SetupSection } from './SetupSection';
import { WaitingSection } from './WaitingSection';

export function HomeScreen() {
  const punchStateQuery = usePunchState();
  const canManageOrg = useHasPermission('org.manage');
  const canDecide = useHasPermission('requests.decide');

  return (
    <>
      <TopBar>
        <NotificationBell />
      </TopBar>
      <Page>
        <Greeting />
        <StaleDataCallout query={punchStateQuery} />
        {canManageOrg ? <SetupSection /> : null}
        {canDecide ? <WaitingSection /> : null}
        <PunchPanel />
        <ListSection>
          <MessagesMenuItem />
        </ListSection>
        <BalancesSection />
        <HomeMenu />
      </Page>
    </>
  );
}
