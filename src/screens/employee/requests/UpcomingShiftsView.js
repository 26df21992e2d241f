import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../../components/EmptyView';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { useMyUpcomingShifts } from '../../../queries/shifts';
import { useAdapters } from '../../../stores/device';
import { hasDisplayableData } from '../../../utils/queryState';

function findInitialShift(shifts, shiftId, now) {
  return (
    shifts.find(shift => shift.id === shiftId) ??
    shifts.find(shift => new Date(shift.start) > now) ??
    shifts[0]
  );
}

/**
 * Renders `children({ shifts, initialShift })` as the whole screen, once the viewer has an upcoming
 * shift. `initialShift` is that of the route param `shiftId`, or else the next to start.
 */
export function UpcomingShiftsView({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { clock } = useAdapters();
  const shiftsQuery = useMyUpcomingShifts();

  if (hasDisplayableData(shiftsQuery) && shiftsQuery.data.length > 0) {
    const shifts = shiftsQuery.data;
    const initialShift = findInitialShift(shifts, params?.shiftId, clock.now());
    return children({ shifts, initialShift });
  }
  return (
    <Page>
      <QueryView query={shiftsQuery}>
        {() => (
          <EmptyView
            icon="calendar"
            title={t('requests.noShifts')}
            text={t('requests.noShiftsHint')}
            action={{
              label: t('requests.openSchedule'),
              onPress: () => navigation.navigate('Schedule'),
            }}
          />
        )}
      </QueryView>
    </Page>
  );
}
