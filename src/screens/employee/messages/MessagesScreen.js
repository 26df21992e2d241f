import { getPermissionScope } from '@hourwell/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FilterTabs } from '../../../components/FilterTabs';
import { QueryList } from '../../../components/QueryList';
import { useThreads } from '../../../queries/messages';
import { useViewer } from '../../../queries/viewer';
import { ThreadListItem } from './ThreadListItem';

const VIEWS = ['inbox', 'teams'];

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const canReadAllTeams = getPermissionScope(useViewer().member, 'records.read') === 'all';
  const [view, setView] = useState('inbox');
  const threadsQuery = useThreads(view);
  const viewOptions = VIEWS.map(value => ({ value, label: t(`messages.views.${value}`) }));

  return (
    <QueryList
      query={threadsQuery}
      header={
        canReadAllTeams ? (
          <FilterTabs options={viewOptions} value={view} onChange={setView} />
        ) : null
      }
      empty={{
        icon: 'message-square',
        title: t('messages.empty'),
        text: t(`messages.emptyHints.${view}`),
      }}
      renderItem={({ item }) => (
        <ThreadListItem
          thread={item}
          onPress={() => navigation.navigate('Thread', { id: item.id })}
        />
      )}
      footer={
        <ActionButton
          icon="edit"
          label={t('messages.new')}
          onPress={() => navigation.navigate('NewMessage')}
        />
      }
    />
  );
}
