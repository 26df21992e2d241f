import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { AbsenceItem, getAbsenceKey } from '../leaveCalendar/AbsenceItem';

/** Lists the teammates who are away during a request. `children` are rows above them. */
export function TeamAbsencesSection({ absences, hasMoreAbsences, children }) {
  const { t } = useTranslation();

  return (
    <ListSection
      title={t('leaveRequests.team')}
      note={hasMoreAbsences ? t('leaveRequests.moreAbsences') : undefined}
    >
      {children}
      {absences.length === 0 ? (
        <ListItem icon="check" title={t('leaveRequests.noAbsences')} />
      ) : null}
      {absences.map(absence => (
        <AbsenceItem key={getAbsenceKey(absence)} absence={absence} />
      ))}
    </ListSection>
  );
}
