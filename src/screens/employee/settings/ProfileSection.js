import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useHasPermission, useViewer } from '../../../queries/viewer';
import { NameSheet } from './NameSheet';

export function ProfileSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, fullName, email, role, jobTitle, teamName } = useViewer().member;
  const isAdmin = useHasPermission('org.manage');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListSection
        title={t('settings.profile')}
        action={{ label: t('settings.editName'), onPress: () => setIsEditing(true) }}
        note={t(isAdmin ? 'settings.adminProfileNote' : 'settings.profileNote')}
      >
        <ListItem
          title={fullName}
          description={email}
          left={<InitialsAvatar name={fullName} size={48} />}
        />
        <ListItem title={t('members.fields.role')} value={t(`roles.${role}`)} />
        <ListItem title={t('members.fields.jobTitle')} value={jobTitle || t('common.none')} />
        <ListItem title={t('common.team')} value={teamName ?? t('common.none')} />
        <ListItem
          title={t('settings.record')}
          description={t('settings.recordHint')}
          onPress={() => navigation.navigate('Employee', { id })}
        />
      </ListSection>
      {isEditing ? <NameSheet fullName={fullName} onClose={() => setIsEditing(false)} /> : null}
    </>
  );
}
