import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';
import { useLeaveTypes } from '../../../queries/leave';
import { useColleagues } from '../../../queries/members';

/** Lists the set-up steps that a new organization still lacks. */
export function SetupSection() {
  const { t } = useTranslation();
  const needsLeaveTypes = useLeaveTypes().data?.items.length === 0;
  const needsPeople = useColleagues({ limit: 2 }).data?.items.length === 1;

  if (!needsLeaveTypes && !needsPeople) {
    return null;
  }
  return (
    <ListSection title={t('home.setUp')}>
      {needsLeaveTypes ? (
        <MenuItem
          routeName="LeavePolicy"
          icon="sun"
          title={t('home.addLeaveTypes')}
          description={t('home.addLeaveTypesHint')}
        />
      ) : null}
      {needsPeople ? (
        <>
          {' '}
          <MenuItem
            routeName="InviteMember"
            icon="user-plus"
            title={t('home.invitePeople')}
            description={t('home.invitePeopleHint')}
          />
          <MenuItem
            routeName="ImportStaff"
            icon="upload"
            title={t('home.importStaff')}
            description={t('home.importStaffHint')}
          />
        </>
      ) : null}
    </ListSection>
  );
}
