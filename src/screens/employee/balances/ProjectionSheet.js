import { formatDays, formatFullDate, formatHours } from '@hourwell/domain/format';
import { convertDaysToHours } from '@hourwell/domain/leave/balance';
import { getProjectionRange } from '@hourwell/domain/leave/projection';
import { addMonthsToDate } from '@hourwell/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DateStepper } from '../../../components/DateStepper';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { ModalSheet } from '../../../components/ModalSheet';
import { QueryView } from '../../../components/QueryView';
import { useProjection } from '../../../queries/leave';
import { useViewer } from '../../../queries/viewer';
import { formatChange } from './balanceText';

const INITIAL_MONTH_COUNT = 3;

export function ProjectionSheet({ title, balance, onClose }) {
  const { t } = useTranslation();
  const { from, to } = getProjectionRange(useViewer().today);
  const [date, setDate] = useState(() => addMonthsToDate(from, INITIAL_MONTH_COUNT));
  const projectionQuery = useProjection(balance, date);
  const clampDate = selectedDate => [from, selectedDate, to].sort()[1];

  return (
    <ModalSheet title={title} subtitle={balance.leaveTypeName} onClose={onClose}>
      <DateStepper
        date={date}
        title={formatFullDate(date)}
        caption={t('leave.projection.range')}
        previous={{ label: t('common.previousMonth'), date: addMonthsToDate(date, -1) }}
        next={{ label: t('common.nextMonth'), date: addMonthsToDate(date, 1) }}
        onChange={selectedDate => setDate(clampDate(selectedDate))}
      />
      <QueryView query={projectionQuery}>
        {projection => <ProjectionLines balance={balance} projection={projection} />}
      </QueryView>
    </ModalSheet>
  );
}

function ProjectionLines({ balance, projection }) {
  const { t } = useTranslation();
  const { date, creditedDays, withheldDays, expiredDays, availableDays } = projection;

  return (
    <ListSection note={t('leave.projection.note')}>
      <ListItem title={t('leave.projection.today')} value={formatDays(balance.availableDays)} />
      <ListItem
        title={t('leave.projection.credited')}
        description={withheldDays > 0 ? t('leave.withheld', { withheldDays }) : undefined}
        value={formatChange(creditedDays)}
      />
      {expiredDays > 0 ? (
        <ListItem title={t('leave.projection.expired')} value={formatChange(-expiredDays)} />
      ) : null}
      <ListItem
        title={t('leave.projection.result', { date: formatFullDate(date) })}
        description={formatHours(convertDaysToHours(availableDays, balance.hoursPerDay))}
        right={
          <AppText variant="heading" tone="accent">
            {formatDays(availableDays)}
          </AppText>
        }
      />
    </ListSection>
  );
}
