import { roundDecimal } from '@hourwell/domain/decimal';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from './StatusLabel';

/** A figure that displays as "0.0 h" gets no label. */
const isVisible = hours => roundDecimal(hours, 2) > 0;

/** The status lines for the totals of a day or a week. */
export function HoursLabels({
  totals: { overtimeHours, unreviewedHours, projectedOvertimeHours = 0 },
}) {
  const { t } = useTranslation();

  return (
    <>
      {isVisible(overtimeHours) ? (
        <StatusLabel
          tone="warning"
          label={t('timesheets.overtimeHours', { hours: overtimeHours })}
        />
      ) : null}
      {isVisible(projectedOvertimeHours - overtimeHours) ? (
        <StatusLabel
          tone="warning"
          label={t('timesheets.projectedOvertime', { hours: projectedOvertimeHours })}
        />
      ) : null}
      {isVisible(unreviewedHours) ? (
        <StatusLabel
          tone="info"
          label={t('timesheets.unreviewedHours', { hours: unreviewedHours })}
        />
      ) : null}
    </>
  );
}
