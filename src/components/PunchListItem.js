import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import { ListItem } from './ListItem';

/** A punch as the API returns it. The row opens the punch's detail. */
export function PunchListItem({ punch: { id, inAt, outAt, note } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatTimeRange } = useFormat();

  return (
    <ListItem
      title={outAt ? formatTimeRange(inAt, outAt) : t('punches.since', { time: formatTime(inAt) })}
      description={note}
      onPress={() => navigation.navigate('PunchDetail', { id })}
    />
  );
}
