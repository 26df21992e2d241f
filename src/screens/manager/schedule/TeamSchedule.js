import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../../components/IconAction';
import { QueryList } from '../../../components/QueryList';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useWeekSchedule } from '../../../queries/shifts';
import { useViewer } from '../../../queries/viewer';
import { OwnShiftSheet } from '../../employee/schedule/OwnShiftSheet';
import { AddShiftSheet } from './AddShiftSheet';
import { EditShiftSheet } from './EditShiftSheet';
import { MemberWeekRow } from './MemberWeekRow';
import { MemberWeekSheet } from './MemberWeekSheet';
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

  useLayoutEffect(() => {
    const addShift = () => setSheet({ kind: 'add' });
    navigation.setOptions({
      headerRight: () => (
        <IconAction icon="plus" label={t('schedule.addShift')} onPress={addShift} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, t]);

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
      <QueryList
        isWide
        query={scheduleQuery}
        getKey={memberWeek => memberWeek.memberId}
        header={<TimeZoneNote />}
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
        empty={{ icon: 'search', title: t('common.noMatches'), text: t('schedule.noMembersHint') }}
        footer={
          schedule?.managedMemberCount > 0 && (
            <WeekActions weekKey={week.key} team={team} schedule={schedule} />
          )
        }
      />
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

/** `sheet` is `{ kind, date, memberWeek?, shift? }`, and `kind` is 'member', 'request', 'add' or 'edit'. */
function ScheduleSheet({ sheet, week, onChange, onDateChange }) {
  const { kind, date, memberWeek, shift } = sheet;
  const onClose = () => onChange(null);

  function showSavedShift(shiftDate) {
    onClose();
    onDateChange(shiftDate);
  }

  if (kind === 'member') {
    const onAdd = () => onChange({ kind: 'add', memberWeek });
    return <MemberWeekSheet week={week} memberWeek={memberWeek} onAdd={onAdd} onClose={onClose} />;
  }
  if (kind === 'request') {
    return <OwnShiftSheet shift={shift} onClose={onClose} />;
  }
  const formProps = { onSaved: showSavedShift, onClose };
  return kind === 'add' ? (
    <AddShiftSheet memberWeek={memberWeek} date={date} {...formProps} />
  ) : (
    <EditShiftSheet shift={shift} fullName={memberWeek.fullName} {...formProps} />
  );
}
