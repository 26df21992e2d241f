import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';

export function PersonalMenu() {
  const { t } = useTranslation();

  return (
    <>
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
