import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';
import { Page } from '../../../components/Page';
import { StaleDataCallout } from '../../../components/StaleDataCallout';
import { useMe } from '../../../queries/viewer';
import { MembershipsSection } from './MembershipsSection';
import { ProfileSection } from './ProfileSection';
import { SignOutSection } from './SignOutSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const meQuery = useMe();

  return (
    <Page>
      <StaleDataCallout query={meQuery} />
      <ProfileSection />
      <ListSection>
        <MenuItem
          routeName="NotificationSettings"
          icon="bell"
          description={t('settings.notificationsHint')}
        />
        <MenuItem routeName="OrgSettings" icon="briefcase" description={t('settings.orgHint')} />
      </ListSection>
      <MembershipsSection />
      <SignOutSection />
    </Page>
  );
}
