import { memberCreationSchema } from '@hourwell/domain/members/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormPage } from '../../../components/form/FormPage';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useApiForm } from '../../../hooks/useApiForm';
import { useInviteMember } from '../../../queries/members';
import { useViewer } from '../../../queries/viewer';
import { showToast } from '../../../utils/toast';
import { FORM_SECTIONS, buildMemberInput } from './formSections';
import { ProfileFields } from './MemberFields';

const OPTIONAL_SECTION_NAMES = ['hours', 'pay', 'benefits'];
const DEFAULT_VALUES = Object.assign(
  {},
  ...Object.values(FORM_SECTIONS).map(section => section.defaultValues),
);

export function InviteMemberScreen({ navigation }) {
  const { t } = useTranslation();
  const { today } = useViewer();
  const [openSectionNames, setOpenSectionNames] = useState([]);
  const closedSectionNames = OPTIONAL_SECTION_NAMES.filter(
    name => !openSectionNames.includes(name),
  );
  const form = useApiForm({
    schema: memberCreationSchema,
    defaultValues: { ...DEFAULT_VALUES, hireDate: today },
    buildInput: buildMemberInput,
    mutation: useInviteMember(),
    onSuccess({ email }) {
      showToast(t('members.invited', { email }));
      navigation.goBack();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('members.invite')}>
      <ProfileFields form={form} />
      {openSectionNames.map(name => (
        <OptionalSection key={name} name={name} form={form} />
      ))}
      {closedSectionNames.length > 0 ? (
        <ListSection title={t('members.optionalSections')}>
          {closedSectionNames.map(name => (
            <ListItem
              key={name}
              icon="plus"
              tone="accent"
              title={t(`members.sections.${name}`)}
              hasChevron={false}
              onPress={() => setOpenSectionNames([...openSectionNames, name])}
            />
          ))}
        </ListSection>
      ) : null}
    </FormPage>
  );
}

function OptionalSection({ name, form }) {
  const { t } = useTranslation();
  const { Fields } = FORM_SECTIONS[name];

  return (
    <>
      <AppText variant="heading" role="heading">
        {t(`members.sections.${name}`)}
      </AppText>
      <Fields form={form} />
    </>
  );
}
