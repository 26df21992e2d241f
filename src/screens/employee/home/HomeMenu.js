import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';
import { useHasPermission } from '../../../queries/viewer';

export function HomeMenu() {
  const { t } = useTranslation();
  const canManageTeam = useHasPermission('team.manage');

  return (
    <>
      {canManageTeam ? (
        <ListSection title={t('home.team')}>
          <MenuItem routeName="Attendance" icon="user-check" />
          <MenuItem routeName="TeamTimesheets" icon="clipboard" />
          <MenuItem routeName="TeamBalances" icon="layers" />
          <MenuItem routeName="RecordLeave" icon="edit-3" />
          <MenuItem routeName="Employees" icon="users" />
          <MenuItem routeName="Reports" icon="bar-chart-2" />
          <MenuItem routeName="Payroll" icon="credit-card" />
        </ListSection>
      ) : null}
      <ListSection title={t('home.work')}>
        <MenuItem routeName="Punch" icon="clock" />
        <MenuItem routeName="Timesheet" icon="list" />
        <MenuItem routeName="Schedule" icon="grid" />
        <MenuItem routeName="Requests" icon="repeat" />
      </ListSection>
      <ListSection title={t('home.leave')}>
        <MenuItem routeName="ApplyLeave" icon="plus-circle" />
        <MenuItem routeName="MyLeave" icon="sun" />
        <MenuItem routeName="LeaveCalendar" icon="calendar" />
        <MenuItem routeName="LeavePolicy" icon="book-open" />
      </ListSection>
      <ListSection title={t('home.account')}>
        <MenuItem routeName="MyPay" icon="file-text" />
        <MenuItem routeName="Settings" icon="settings" />
      </ListSection>
    </>
  );
}
