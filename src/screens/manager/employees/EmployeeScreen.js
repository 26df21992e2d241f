import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FilterTabs } from '../../../components/FilterTabs';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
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

export function EmployeeScreen({ route }) {
  const { t } = useTranslation();
  const memberQuery = useMember(route.params.id);
  const [tab, setTab] = useState('profile');

  if (!hasDisplayableData(memberQuery)) {
    return <QueryPlaceholder query={memberQuery} />;
  }

  const Tab = COMPONENT_BY_TAB[tab];
  const tabOptions = Object.keys(COMPONENT_BY_TAB).map(value => ({
    value,
    label: t(`members.tabs.${value}`),
  }));
  return (
    <Tab
      memberQuery={memberQuery}
      header={
        <View style={styles.header}>
          <MemberHeading member={memberQuery.data} />
          <FilterTabs options={tabOptions} value={tab} onChange={setTab} />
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
        <AppText variant="heading" role="heading">
          {fullName}
        </AppText>
        {jobTitle ? <AppText variant="detail">{jobTitle}</AppText> : null}
        <MemberStatusLabel status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1, gap: 2 },
});
