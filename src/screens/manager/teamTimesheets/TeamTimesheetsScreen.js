import { formatHours } from '@hourwell/domain/format';
import { getWeekRange } from '@hourwell/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FilterTabs } from '../../../components/FilterTabs';
import { HoursLabels } from '../../../components/HoursLabels';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { StaffFilters } from '../../../components/StaffFilters';
import { WeekStepper } from '../../../components/WeekStepper';
import { useDateParam } from '../../../hooks/useDateParam';
import { useExportTeamTimesheets, useTeamTimesheets } from '../../../queries/timesheets';
import { useViewer } from '../../../queries/viewer';
import { showErrorToast } from '../../../utils/toast';

export function TeamTimesheetsScreen() {
  const { t } = useTranslation();
  const { org } = useViewer();
  const [date, setDate] = useDateParam();
  const [overtimeOnly, setOvertimeOnly] = useState(false);
  const [team, setTeam] = useState(null);
  const [search, setSearch] = useState('');

  const week = getWeekRange(date, org.weekStart);
  const params = { date: week.from, overtimeOnly, search, teamId: team?.id };
  const timesheetsQuery = useTeamTimesheets(params);
  const exportMutation = useExportTeamTimesheets();
  const emptyKey = overtimeOnly && !search ? 'noOvertime' : 'noMembers';

  return (
    <QueryList
      query={timesheetsQuery}
      getKey={item => item.memberId}
      header={
        <>
          <WeekStepper date={date} onChange={setDate} />
          <StaffFilters team={team} onTeamChange={setTeam} onSearch={setSearch} />
          <FilterTabs
            options={[
              { value: false, label: t('teamTimesheets.everyone') },
              { value: true, label: t('teamTimesheets.overtimeOnly') },
            ]}
            value={overtimeOnly}
            onChange={setOvertimeOnly}
          />
        </>
      }
      footer={
        <ActionButton
          variant="secondary"
          icon="share"
          label={t('teamTimesheets.export')}
          isLoading={exportMutation.isPending}
          onPress={() => exportMutation.mutate(params, { onError: showErrorToast })}
        />
      }
      empty={{
        icon: 'clipboard',
        title: t(`teamTimesheets.${emptyKey}`),
        text: t(`teamTimesheets.${emptyKey}Hint`, { hours: org.overtimeWeeklyHours }),
      }}
      renderItem={({ item }) => <MemberWeekListItem item={item} date={date} />}
    />
  );
}

function MemberWeekListItem({ item, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberId, fullName, totalHours, scheduledHours, projectedHours } = item;

  function getDescription() {
    if (projectedHours > totalHours) {
      return t('teamTimesheets.projectedHours', { hours: projectedHours });
    }
    return scheduledHours > 0
      ? t('teamTimesheets.scheduledHours', { hours: scheduledHours })
      : t('teamTimesheets.noShifts');
  }

  return (
    <ListItem
      title={fullName}
      description={getDescription()}
      left={<InitialsAvatar name={fullName} />}
      right={<AppText variant="strong">{formatHours(totalHours)}</AppText>}
      hasChevron={false}
      onPress={() => navigation.navigate('Timesheet', { memberId, date })}
    >
      <HoursLabels totals={item} />
    </ListItem>
  );
}
