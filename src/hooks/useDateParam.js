import { dateSchema } from '@hourwell/domain/schemas';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useViewer } from '../queries/viewer';

/** Returns `[date, setDate]`, kept in the route's `date` param. The default is today. */
export function useDateParam() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { today } = useViewer();

  return [dateSchema.safeParse(params?.date).data ?? today, date => navigation.setParams({ date })];
}
