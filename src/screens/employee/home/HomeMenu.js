import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';
import { useSignOut } from '../../../queries/auth';
import { useHasPermission } from '../../../queries/viewer';

export function HomeMenu() {
  const { t } = useTranslation();
  const canManageTeam = useHasPermission('team.manage');
  const signOut = useSignOut();

  return (
    <>
      <ListSection title={t('home.work')}>
        <MenuItem routeName="Punch" icon="clock" />
        <MenuItem routeName="Timesheet" icon="list" />
      </ListSection>
      <ListSection title={t('home.leave')}>
        <MenuItem routeName="ApplyLeave" icon="plus-circle" />
        <MenuItem routeName="MyLeave" icon="sun" />
      </ListSection>
      {canManageTeam ? (
        <ListSection title={t('home.team')}>
          <MenuItem routeName="Attendance" icon="user-check" />
          <MenuItem routeName="InviteMember" icon="user-plus" />
          <MenuItem routeName="NewLeaveType" icon="tag" />
          <MenuItem routeName="AdjustBalance" icon="sliders" />
        </ListSection>
      ) : null}
      <ListSection title={t('home.account')}>
        <ListItem icon="log-out" title={t('auth.signOut')} hasChevron={false} onPress={signOut} />
      </ListSection>
    </>
  );
}
