import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { usePunches } from '../../../queries/punches';
import { useViewer } from '../../../queries/viewer';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormat();
  const { today } = useViewer();
  const punchesQuery = usePunches({ from: today, to: today });

  return (
    <QueryList
      query={punchesQuery}
      empty={{ icon: 'clock', title: t('punches.noneToday'), text: t('punches.noneTodayHint') }}
      renderItem={({ item: { fullName, inAt, outAt } }) => (
        <ListItem
          title={fullName}
          description={
            outAt ? formatTimeRange(inAt, outAt) : t('punches.since', { time: formatTime(inAt) })
          }
          left={<InitialsAvatar name={fullName} />}
          right={
            outAt ? (
              <StatusLabel label={t('punches.closed')} />
            ) : (
              <StatusLabel tone="success" label={t('punches.open')} />
            )
          }
        />
      )}
    />
  );
}
