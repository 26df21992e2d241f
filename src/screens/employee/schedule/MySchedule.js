import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { QueryView } from '../../../components/QueryView';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { WeekStepper } from '../../../components/WeekStepper';
import { useWeekSchedule } from '../../../queries/shifts';
import { useViewer } from '../../../queries/viewer';
import { spacing } from '../../../theme/tokens';
import { OwnShiftSheet } from './OwnShiftSheet';
import { useGridMargin } from './useGridMargin';
import { WeekAgenda } from './WeekAgenda';
import { WeekGridHeader, WeekGridRow } from './WeekGrid';

export function MySchedule({ week, date, onDateChange }) {
  const { t } = useTranslation();
  const scheduleQuery = useWeekSchedule(week.key, { memberId: useViewer().member.id });
  const gridMargin = useGridMargin();
  const [selectedShift, setSelectedShift] = useState(null);

  return (
    <Page isWide>
      <WeekStepper date={date} onChange={onDateChange} />
      <QueryView query={scheduleQuery}>
        {({ items: [memberWeek] }) => (
          <>
            <Panel style={[styles.grid, { marginHorizontal: gridMargin }]}>
              <WeekGridHeader week={week} />
              <WeekGridRow week={week} memberWeek={memberWeek} onShiftPress={setSelectedShift} />
            </Panel>
            <TimeZoneNote />
            <WeekAgenda
              memberWeek={memberWeek}
              emptyHint={t('schedule.noShiftsHint')}
              onShiftPress={setSelectedShift}
            />
          </>
        )}
      </QueryView>
      {selectedShift ? (
        <OwnShiftSheet shift={selectedShift} onClose={() => setSelectedShift(null)} />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, paddingVertical: spacing.sm },
});
