import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { EmptyView } from '../../../components/EmptyView';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { useLeaveTypes, useRemoveLeaveType, useSaveLeaveType } from '../../../queries/leave';
import { showErrorToast, showToast } from '../../../utils/toast';
import { LeaveTypeForm } from './LeaveTypeForm';

export function EditLeaveTypeScreen({ route }) {
  const { t } = useTranslation();
  const typesQuery = useLeaveTypes({ includeArchived: true });
  const leaveType = typesQuery.data?.items.find(({ id }) => id === route.params.id);

  if (!typesQuery.data) {
    return <PlaceholderPage query={typesQuery} />;
  }
  if (!leaveType) {
    return <EmptyView title={t('errors.not_found')} />;
  }
  return (
    <LeaveTypeForm leaveType={leaveType}>
      {leaveType.archivedAt ? (
        <RestoreButton leaveType={leaveType} />
      ) : (
        <RemoveButton leaveType={leaveType} />
      )}
    </LeaveTypeForm>
  );
}

function RemoveButton({ leaveType: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const removal = useRemoveLeaveType(id, {
    onSuccess({ archived }) {
      showToast(t(archived ? 'leave.typeForm.archived' : 'leave.typeForm.deleted'));
      navigation.goBack();
    },
    onError: showErrorToast,
  });

  async function removeLeaveType() {
    const isConfirmed = await confirm({
      title: t('leave.removeTitle', { name }),
      text: t('leave.typeForm.removeText'),
      confirmLabel: t('leave.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return (
    <ActionButton
      variant="danger"
      label={t('leave.typeForm.remove')}
      isLoading={removal.isPending}
      onPress={removeLeaveType}
    />
  );
}

function RestoreButton({ leaveType }) {
  const { t } = useTranslation();
  const update = useSaveLeaveType(leaveType.id);
  const callbacks = {
    onSuccess: () => showToast(t('leave.typeForm.restored')),
    onError: showErrorToast,
  };

  return (
    <ActionButton
      variant="secondary"
      label={t('leave.typeForm.restore')}
      isLoading={update.isPending}
      onPress={() => update.mutate({ archived: false }, callbacks)}
    />
  );
}
