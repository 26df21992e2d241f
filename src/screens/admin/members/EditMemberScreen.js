import { memberUpdateSchema } from '@hourwell/domain/members/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../../components/form/FormPage';
import { PageHeading } from '../../../components/PageHeading';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { useApiForm } from '../../../hooks/useApiForm';
import { useMember, useUpdateMember } from '../../../queries/members';
import { hasDisplayableData } from '../../../utils/queryState';
import { showToast } from '../../../utils/toast';
import { FORM_SECTIONS, buildMemberChanges } from './formSections';

export function EditMemberScreen({ route, navigation }) {
  const { id, section } = route.params;
  const memberQuery = useMember(id);

  if (!hasDisplayableData(memberQuery)) {
    return <PlaceholderPage query={memberQuery} />;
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
  const [initialValues] = useState(() =>
    Object.fromEntries(Object.keys(defaultValues).map(name => [name, member[name]])),
  );
  const form = useApiForm({
    schema: memberUpdateSchema,
    defaultValues: initialValues,
    buildInput: values => buildMemberChanges(values, initialValues),
    mutation: useUpdateMember(member.id),
    onSuccess() {
      showToast(t('members.saved'));
      onSaved();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('common.save')}>
      <PageHeading title={t(`members.sections.${sectionName}`)} subtitle={member.fullName} />
      <Fields form={form} member={member} />
    </FormPage>
  );
}
