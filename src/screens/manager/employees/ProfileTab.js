import { formatFullDate, formatHours } from '@hourwell/domain/format';
import { listWeekdays } from '@hourwell/domain/weekdays';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { StaleDataCallout } from '../../../components/StaleDataCallout';
import { useMemberBalances } from '../../../queries/leave';
import { useHasPermission, useViewer } from '../../../queries/viewer';
import { BalanceListItem } from '../../employee/balances/BalanceListItem';
import { MemberActions } from './MemberActions';
import { FieldItem, RecordSection } from './RecordSection';

export function ProfileTab({ memberQuery, header }) {
  const canManageOrg = useHasPermission('org.manage');
  const member = memberQuery.data;

  return (
    <Page>
      <StaleDataCallout query={memberQuery} />
      {header}
      <DetailsSection member={member} />
      <HoursSection member={member} />
      <LeaveSection member={member} />
      {canManageOrg ? <MemberActions member={member} /> : null}
    </Page>
  );
}

function DetailsSection({ member }) {
  const { t } = useTranslation();

  return (
    <RecordSection member={member} section="profile">
      <FieldItem name="email" text={member.email} isLong />
      <FieldItem name="role" text={t(`roles.${member.role}`)} />
      <FieldItem name="teamId" text={member.teamName} />
      {member.managerName ? <FieldItem name="managerId" text={member.managerName} /> : null}
      <FieldItem name="approver" text={member.approverName ?? t('members.admins')} />
      <FieldItem name="hireDate" text={formatFullDate(member.hireDate)} />
      {member.deactivationDate ? (
        <FieldItem name="deactivationDate" text={formatFullDate(member.deactivationDate)} />
      ) : null}
    </RecordSection>
  );
}

function HoursSection({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weekdayNames = listWeekdays(useViewer().org.weekStart)
    .filter(weekday => member.workingWeekdays.includes(weekday))
    .map(weekday => t(`shortWeekdays.${weekday}`));

  return (
    <RecordSection member={member} section="hours">
      <FieldItem name="workingWeekdays" text={weekdayNames.join(', ')} isLong />
      <FieldItem name="hoursPerDay" text={formatHours(member.hoursPerDay)} />
      <ListItem
        title={t('members.timesheet')}
        onPress={() => navigation.navigate('Timesheet', { memberId: member.id })}
      />
    </RecordSection>
  );
}

function LeaveSection({ member }) {
  const { t } = useTranslation();
  const balancesQuery = useMemberBalances(member.id);
  const balances = balancesQuery.data?.items;

  return (
    <ListSection title={t('screens.Balances')}>
      {balances ? null : <QueryPlaceholder query={balancesQuery} />}
      {balances?.length === 0 ? <ListItem tone="neutral" title={t('leave.noTypes')} /> : null}
      {balances?.map(balance => (
        <BalanceListItem key={balance.leaveTypeId} balance={balance} />
      ))}
    </ListSection>
  );
}
