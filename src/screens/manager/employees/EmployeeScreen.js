import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterTabs } from '../../../components/FilterTabs';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { PageHeading } from '../../../components/PageHeading';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { useMember } from '../../../queries/members';
import { spacing } from '../../../theme/tokens';
import { hasDisplayableData } from '../../../utils/queryState';
import { DocumentsTab } from './DocumentsTab';
import { MemberStatusLabel } from './MemberStatusLabel';
import { NotesTab } from './NotesTab';
import { PayTab } from './PayTab';
import { ProfileTab } from './ProfileTab';

const COMPONENT_BY_TAB = {
  profile: ProfileTab,
  pay: PayTab,
  notes: NotesTab,
  documents: DocumentsTab,
};
const TABS = Object.keys(COMPONENT_BY_TAB);

/** The optional route param `tab` selects one of `TABS`. */
export function EmployeeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const memberQuery = useMember(route.params.id);
  const tab = TABS.includes(route.params.tab) ? route.params.tab : 'profile';

  if (!hasDisplayableData(memberQuery)) {
    return <PlaceholderPage query={memberQuery} />;
  }

  const Tab = COMPONENT_BY_TAB[tab];
  const tabOptions = TABS.map(value => ({ value, label: t(`members.tabs.${value}`) }));
  return (
    <Tab
      memberQuery={memberQuery}
      header={
        <View style={styles.header}>
          <MemberHeading member={memberQuery.data} />
          <FilterTabs
            options={tabOptions}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
          />
        </View>
      }
    />
  );
}

function MemberHeading({ member: { fullName, jobTitle, status } }) {
  return (
    <View style={styles.heading}>
      <InitialsAvatar name={fullName} size={56} />
      <View style={styles.headingText}>
        <PageHeading title={fullName} subtitle={jobTitle}>
          <MemberStatusLabel status={status} />
        </PageHeading>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flex: 1 },
});
