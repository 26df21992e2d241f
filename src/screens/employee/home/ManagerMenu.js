import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';

export function ManagerMenu() {
  const { t } = useTranslation();

  return (
    <>
      <ListSection title={t('home.team')}>
        <MenuItem routeName="Attendance" icon="user-check" />
        <MenuItem routeName="TeamTimesheets" icon="clipboard" />
        <MenuItem routeName="TeamBalances" icon="layers" />
        <MenuItem routeName="RecordLeave" icon="edit-3" />
        <MenuItem routeName="Employees" icon="users" />
      </ListSection>
      <ListSection title={t('home.company')}>
        <MenuItem routeName="Reports" icon="bar-chart-2" />
        <MenuItem routeName="Payroll" icon="credit-card" />
      </ListSection>
    </>
  );
}
