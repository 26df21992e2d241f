import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../../components/FilterTabs';
import { QueryList } from '../../../components/QueryList';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { usePunchConflicts } from '../../../queries/punches';
import { useRequests } from '../../../queries/requests';
import { useViewer } from '../../../queries/viewer';
import { ConflictListItem } from './ConflictListItem';
import { NewRequestButton } from './NewRequestButton';
import { RequestListItem } from './RequestListItem';

/** The param `tab: 'conflicts'` selects the conflicts. The tabs appear once the member has one. */
export function RequestsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const memberId = useViewer().member.id;
  const conflictsQuery = usePunchConflicts({ memberId });
  const conflicts = conflictsQuery.data?.items ?? [];
  const pendingCount = conflicts.filter(conflict => conflict.state === 'pending').length;
  const isConflictsTab = route.params?.tab === 'conflicts';

  const header = (
    <>
      {isConflictsTab || conflicts.length > 0 ? (
        <FilterTabs
          options={[
            { value: 'requests', label: t('requests.tabs.requests') },
            {
              value: 'conflicts',
              label: t('requests.tabs.conflicts'),
              count: pendingCount || undefined,
            },
          ]}
          value={isConflictsTab ? 'conflicts' : 'requests'}
          onChange={tab => navigation.setParams({ tab })}
        />
      ) : null}
      <TimeZoneNote />
    </>
  );

  return isConflictsTab ? (
    <QueryList
      query={conflictsQuery}
      header={header}
      empty={{ icon: 'check-circle', title: t('conflicts.none'), text: t('conflicts.noneHint') }}
      renderItem={({ item }) => <ConflictListItem conflict={item} />}
    />
  ) : (
    <RequestList memberId={memberId} header={header} />
  );
}

function RequestList({ memberId, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <QueryList
      query={useRequests({ memberId })}
      header={header}
      empty={{ icon: 'repeat', title: t('requests.none'), text: t('requests.noneHint') }}
      renderItem={({ item }) => (
        <RequestListItem
          request={item}
          onPress={() => navigation.navigate('RequestDetail', { id: item.id })}
        />
      )}
      footer={<NewRequestButton />}
    />
  );
}
