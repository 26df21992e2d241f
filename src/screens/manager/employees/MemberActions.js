import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useMemberAction } from '../../../queries/members';
import { showErrorToast, showToast } from '../../../utils/toast';

const ACTIONS_BY_STATUS = {
  invited: ['resend-invitation', 'deactivate'],
  active: ['deactivate'],
  inactive: ['reactivate'],
};

export function MemberActions({ member }) {
  return ACTIONS_BY_STATUS[member.status].map(action => (
    <MemberActionButton key={action} member={member} action={action} />
  ));
}

function MemberActionButton({ member, action }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const mutation = useMemberAction(member.id, action);
  const isDestructive = action === 'deactivate';
  const needsConfirmation = action !== 'resend-invitation';
  const getText = key =>
    t(`members.actions.${action}.${key}`, { name: member.fullName, email: member.email });

  function confirmAction() {
    return confirm({
      title: getText('title'),
      text: getText('text'),
      confirmLabel: getText('confirm'),
      isDestructive,
    });
  }

  async function runAction() {
    if (!needsConfirmation || (await confirmAction())) {
      await mutation.mutateAsync().then(() => showToast(getText('done')), showErrorToast);
    }
  }

  return (
    <ActionButton
      variant={isDestructive ? 'danger' : 'secondary'}
      label={getText('label')}
      isLoading={mutation.isPending}
      onPress={runAction}
    />
  );
}
