import { teamCreationSchema } from '@hourwell/domain/members/schemas';
import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useDeleteTeam, useSaveTeam } from '../../../queries/members';
import { showToast } from '../../../utils/toast';

/** Edits `team`, or creates it when it has no `id`. */
export function TeamSheet({ team, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: teamCreationSchema,
    defaultValues: { name: team.name, managerId: team.managerId },
    mutation: useSaveTeam(team.id),
    onSuccess() {
      showToast(t('teams.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(team.id ? 'teams.edit' : 'teams.new')}
      submitLabel={t('common.save')}
      secondaryAction={team.id ? <DeleteTeamButton team={team} onDeleted={onClose} /> : null}
      onClose={onClose}
    >
      <FormTextInput form={form} name="name" label={t('teams.name')} />
      <FormMemberSelect
        form={form}
        name="managerId"
        label={t('members.fields.managerId')}
        hint={t('teams.managerHint')}
        group="approvers"
        initialName={team.managerName}
        noneLabel={t('members.noManager')}
      />
    </FormSheet>
  );
}

function DeleteTeamButton({ team, onDeleted }) {
  const { t } = useTranslation();

  return (
    <DestructiveButton
      label={t('teams.delete')}
      confirmation={{
        title: t('teams.deleteTitle', { name: team.name }),
        text: t('teams.deleteText', { count: team.memberCount }),
        confirmLabel: t('common.delete'),
      }}
      mutation={useDeleteTeam(team.id)}
      successText={t('teams.deleted')}
      onSuccess={onDeleted}
    />
  );
}
