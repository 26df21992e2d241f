import { memberUpdateSchema } from '@hourwell/domain/members/schemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormPage } from '../../../components/form/FormPage';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { useApiForm } from '../../../hooks/useApiForm';
import { useMember, useUpdateMember } from '../../../queries/members';
import { hasDisplayableData } from '../../../utils/queryState';
import { showToast } from '../../../utils/toast';
import { FORM_SECTIONS, buildMemberInput } from './formSections';

export function EditMemberScreen({ route, navigation }) {
  const { id, section } = route.params;
  const memberQuery = useMember(id);

  if (!hasDisplayableData(memberQuery)) {
    return <QueryPlaceholder query={memberQuery} />;
  }
  return (
    <SectionForm
      key={`${id}:${section}`}
      member={memberQuery.data}
      sectionName={Object.keys(FORM_SECTIONS).includes(section) ? section : 'profile'}
      onSaved={navigation.goBack}
    />
  );
}

function SectionForm({ member, sectionName, onSaved }) {
  const { t } = useTranslation();
  const { Fields, defaultValues } = FORM_SECTIONS[sectionName];
  const form = useApiForm({
    schema: memberUpdateSchema,
    defaultValues: Object.fromEntries(Object.keys(defaultValues).map(name => [name, member[name]])),
    buildInput: buildMemberInput,
    mutation: useUpdateMember(member.id),
    onSuccess() {
      showToast(t('members.saved'));
      onSaved();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('common.save')}>
      <AppText variant="heading" role="heading">
        {t('members.editTitle', {
          name: member.fullName,
          section: t(`members.sections.${sectionName}`),
        })}
      </AppText>
      <Fields form={form} member={member} />
    </FormPage>
  );
}
