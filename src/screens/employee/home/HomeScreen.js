import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { StaleDataCallout } from '../../../components/StaleDataCallout';
import { TopBar } from '../../../components/TopBar';
import { usePunchState } from '../../../queries/punches';
import { useHasPermission } from '../../../queries/viewer';
import { BalancesSection } from '../balances/BalancesSection';
import { MessagesMenuItem } from '../messages/MessagesMenuItem';
import { NotificationBell } from '../notifications/NotificationBell';
import { NotificationsBanner } from '../notifications/NotificationsBanner';
import { PunchPanel } from '../punch/PunchPanel';
import { Greeting } from './Greeting';
import { ManagerMenu } from './ManagerMenu';
import { PersonalMenu } from './PersonalMenu';
import { SetupSection } from './SetupSection';
import { WaitingSection } from './WaitingSection';

export function HomeScreen() {
  const punchStateQuery = usePunchState();
  const canManageOrg = useHasPermission('org.manage');
  const canManageTeam = useHasPermission('team.manage');
  const canDecide = useHasPermission('requests.decide');

  return (
    <>
      <TopBar>
        <NotificationBell />
      </TopBar>
      <Page>
        <Greeting />
        {canDecide ? <WaitingSection /> : null}
        <PunchPanel />
        {/* These appear late, so above the panel they would move its button under the thumb. */}
        <StaleDataCallout query={punchStateQuery} />
        {canManageOrg ? <SetupSection /> : null}
        <NotificationsBanner />
        <ListSection>
          <MessagesMenuItem />
        </ListSection>
        {canManageTeam ? <ManagerMenu /> : null}
        <BalancesSection />
        <PersonalMenu />
      </Page>
    </>
  );
}
