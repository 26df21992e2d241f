import { MESSAGE_AUDIENCES, messageCreationSchema } from '@hourwell/domain/messages/schemas';
import { getPermissionScope } from '@hourwell/domain/permissions';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../../components/FilterTabs';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormPage } from '../../../components/form/FormPage';
import { FormTeamSelect } from '../../../components/form/FormTeamSelect';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSendMessage } from '../../../queries/messages';
import { useViewer } from '../../../queries/viewer';

const AUDIENCES_BY_SCOPE = { none: ['direct'], team: ['direct', 'team'], all: MESSAGE_AUDIENCES };

export function NewMessageScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, org } = useViewer();
  const scope = getPermissionScope(member, 'announcements.send');
  const form = useApiForm({
    schema: messageCreationSchema,
    defaultValues: { audience: 'direct', targetId: null, body: '' },
    mutation: useSendMessage(),
    onSuccess: ({ threadId }) => navigation.replace('Thread', { id: threadId }),
  });
  const audience = form.watch('audience');
  const audienceOptions = AUDIENCES_BY_SCOPE[scope].map(value => ({
    value,
    label: t(`messages.audiences.${value}`),
  }));

  function selectAudience(value) {
    if (value !== audience) {
      form.setValue('audience', value);
      form.setValue('targetId', null);
      form.clearErrors('targetId');
    }
  }

  return (
    <FormPage form={form} submitLabel={t('messages.send')}>
      {audienceOptions.length > 1 ? (
        <FieldFrame label={t('messages.sendTo')}>
          <FilterTabs options={audienceOptions} value={audience} onChange={selectAudience} />
        </FieldFrame>
      ) : null}
      {audience === 'direct' ? (
        <FormMemberSelect form={form} name="targetId" label={t('messages.person')} />
      ) : null}
      {audience === 'team' ? (
        <FormTeamSelect
          form={form}
          name="targetId"
          managerId={scope === 'all' ? undefined : member.id}
          noneLabel={t('messages.myTeam')}
        />
      ) : null}
      <FormTextInput
        form={form}
        name="body"
        label={t('messages.message')}
        hint={t(`messages.audienceHints.${audience}`, { orgName: org.name })}
        multiline
      />
    </FormPage>
  );
}
