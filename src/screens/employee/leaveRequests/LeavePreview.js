import { formatDays } from '@hourwell/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { ApproversItem } from './ApproversItem';
import { LeaveDaysItem } from './LeaveDaysItem';
import { TeamAbsencesSection } from './TeamAbsencesSection';

export function LeavePreview({ preview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberId, leaveTypeId, balance, isRecorded, approvers } = preview;

  return (
    <>
      <ListSection note={isRecorded ? t('leaveRequests.recordedAtOnce') : undefined}>
        <LeaveDaysItem title={t('leaveRequests.daysCharged')} request={preview} />
        {balance ? (
          <ListItem
            title={t('leaveRequests.balanceAfter')}
            onPress={() => navigation.push('Statement', { memberId, leaveTypeId })}
            right={
              <AppText tone={balance.afterDays < 0 ? 'danger' : 'neutral'}>
                {formatDays(balance.afterDays)}
              </AppText>
            }
          />
        ) : null}
        {isRecorded ? null : (
          <ApproversItem title={t('leaveRequests.goesTo')} approvers={approvers} />
        )}
      </ListSection>
      <TeamAbsencesSection absences={preview.absences} hasMoreAbsences={preview.hasMoreAbsences} />
    </>
  );
}
