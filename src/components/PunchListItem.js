import { formatHours } from '@hourwell/domain/format';
import { getPunchHours } from '@hourwell/domain/punches/corrections';
import { getProposedTimes, hasTapFlag } from '@hourwell/domain/punches/flags';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePunchFormat } from '../hooks/usePunchFormat';
import { AppText } from './AppText';
import { ListItem } from './ListItem';
import { StatusLabel } from './StatusLabel';

/** A punch as the API returns it. The row opens the punch's detail. */
export function PunchListItem({ punch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPunchTimes, formatDatedPunchTimes, formatFlags } = usePunchFormat();

  return (
    <ListItem
      title={hasTapFlag(punch) ? formatDatedPunchTimes(punch) : formatPunchTimes(punch)}
      value={punch.outAt && !hasTapFlag(punch) ? formatHours(getPunchHours(punch)) : undefined}
      onPress={() => navigation.navigate('PunchDetail', { id: punch.id })}
    >
      {hasTapFlag(punch) ? (
        <AppText variant="detail">
          {t('corrections.deviceTimes', { times: formatDatedPunchTimes(getProposedTimes(punch)) })}
        </AppText>
      ) : null}
      {punch.note ? (
        <AppText variant="detail" numberOfLines={2}>
          {punch.note}
        </AppText>
      ) : null}
      {punch.flags.length > 0 ? (
        <StatusLabel tone="warning" label={formatFlags(punch.flags)} />
      ) : null}
      {punch.status === 'corrected' ? (
        <StatusLabel tone="info" label={t('corrections.corrected')} />
      ) : null}
    </ListItem>
  );
}
