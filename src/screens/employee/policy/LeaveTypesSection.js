import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useAddStarterTypes } from '../../../queries/leave';
import { showErrorToast } from '../../../utils/toast';
import { describeTerms } from '../balances/balanceText';

export function LeaveTypesSection({ leaveTypes, canEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = leaveTypes.length === 0;

  return (
    <ListSection title={t('leave.policy.types')}>
      {isEmpty ? <ListItem tone="neutral" title={t('leave.noTypes')} /> : null}
      {isEmpty && canEdit ? <StarterTypesItem /> : null}
      {leaveTypes.map(leaveType => (
        <LeaveTypeItem key={leaveType.id} leaveType={leaveType} canEdit={canEdit} />
      ))}
      {canEdit ? (
        <ListItem
          icon="plus"
          tone="accent"
          title={t('screens.NewLeaveType')}
          onPress={() => navigation.navigate('NewLeaveType')}
        />
      ) : null}
    </ListSection>
  );
}

function LeaveTypeItem({ leaveType, canEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, paid, archivedAt } = leaveType;
  const payText = t(paid ? 'leave.terms.paid' : 'leave.terms.unpaid');

  return (
    <ListItem
      title={name}
      tone={archivedAt ? 'neutral' : undefined}
      description={
        archivedAt ? t('leave.terms.archived') : `${payText} ${describeTerms(t, leaveType)}`
      }
      onPress={canEdit ? () => navigation.navigate('EditLeaveType', { id }) : undefined}
    />
  );
}

function StarterTypesItem() {
  const { t } = useTranslation();
  const creation = useAddStarterTypes();

  return (
    <ListItem
      icon="zap"
      tone="accent"
      title={t('leave.policy.addStarterTypes')}
      description={t('leave.policy.addStarterTypesHint')}
      hasChevron={false}
      disabled={creation.isPending || creation.isSuccess}
      onPress={() => creation.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
