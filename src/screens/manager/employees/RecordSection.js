import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useHasPermission } from '../../../queries/viewer';

/** One section of a member's record, with an Edit link for admins. */
export function RecordSection({ member, section, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasPermission('org.manage');
  const title = t(`members.sections.${section}`);
  const editAction = {
    label: t('common.edit'),
    accessibilityLabel: t('members.editSection', { section: title }),
    onPress: () => navigation.navigate('EditMember', { id: member.id, section }),
  };

  return (
    <ListSection title={title} action={canEdit ? editAction : undefined}>
      {children}
    </ListSection>
  );
}

/** The row of the field `name`. With `isLong`, `text` goes under the label instead of beside it. */
export function FieldItem({ name, text, isLong }) {
  const { t } = useTranslation();
  const title = t(`members.fields.${name}`);
  const shownText = text || t('common.none');

  return isLong && text ? (
    <ListItem title={title} description={text} />
  ) : (
    <ListItem title={title} value={shownText} />
  );
}
