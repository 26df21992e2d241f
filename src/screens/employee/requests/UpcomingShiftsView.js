import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../../components/EmptyView';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { useMyUpcomingShifts } from '../../../queries/shifts';
import { hasDisplayableData } from '../../../utils/queryState';

/**
 * Renders `children({ shifts, initialShift })` as the whole screen, once the viewer has an upcoming
 * shift. `initialShift` is that of the route param `shiftId`, or else the next one.
 */
export function UpcomingShiftsView({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const shiftsQuery = useMyUpcomingShifts();

  if (hasDisplayableData(shiftsQuery) && shiftsQuery.data.length > 0) {
    const shifts = shiftsQuery.data;
    const initialShift = shifts.find(shift => shift.id === params?.shiftId) ?? shifts[0];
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
