import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../../components/IconAction';
import { PageFooter } from '../../../components/PageFooter';
import { useWeekSchedule } from '../../../queries/shifts';
import { useViewer } from '../../../queries/viewer';
import { MemberWeekList } from './MemberWeekList';
import { MemberWeekRow } from './MemberWeekRow';
import { ScheduleSheet } from './ScheduleSheet';
import { ScheduleToolbar } from './ScheduleToolbar';
import { WeekActions } from './WeekActions';

function getShiftSheetKind({ isEditable, memberId }, viewerId) {
  if (isEditable) {
    return 'edit';
  }
  return memberId === viewerId ? 'request' : 'member';
}

export function TeamSchedule({ week, date, onDateChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useViewer().member.id;
  const [team, setTeam] = useState(null);
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState(null);
  const scheduleQuery = useWeekSchedule(week.key, { teamId: team?.id, search });
  const schedule = scheduleQuery.data;
  const canAddShift = schedule?.managedMemberCount !== 0;

  useLayoutEffect(() => {
    const addShift = () => setSheet({ kind: 'add' });
    navigation.setOptions({
      headerRight: () =>
        canAddShift ? (
          <IconAction icon="plus" label={t('schedule.addShift')} onPress={addShift} />
        ) : null,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [canAddShift, navigation, t]);

  return (
    <>
      <ScheduleToolbar
        week={week}
        date={date}
        team={team}
        onDateChange={onDateChange}
        onTeamChange={setTeam}
        onSearch={setSearch}
      />
      <MemberWeekList
        query={scheduleQuery}
        renderItem={({ item: memberWeek }) => (
          <MemberWeekRow
            week={week}
            memberWeek={memberWeek}
            onOpen={() => setSheet({ kind: 'member', memberWeek })}
            onAdd={shiftDate => setSheet({ kind: 'add', memberWeek, date: shiftDate })}
            onShiftPress={shift =>
              setSheet({ kind: getShiftSheetKind(memberWeek, viewerId), memberWeek, shift })
            }
          />
        )}
      />
      {schedule?.managedMemberCount > 0 ? (
        <PageFooter>
          <WeekActions weekKey={week.key} team={team} schedule={schedule} />
        </PageFooter>
      ) : null}
      {sheet ? (
        <ScheduleSheet
          sheet={{ date, ...sheet }}
          week={week}
          onChange={setSheet}
          onDateChange={onDateChange}
        />
      ) : null}
    </>
  );
}
