import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { useThreadReaders } from '../../../queries/messages';

export function ThreadReadersScreen({ route }) {
  const { t } = useTranslation();
  const readersQuery = useThreadReaders(route.params.id);

  return (
    <QueryList
      query={readersQuery}
      empty={{
        icon: 'eye',
        title: t('messages.readBy', { count: 0 }),
        text: t('messages.noReadersHint'),
      }}
      renderItem={({ item: { fullName, jobTitle } }) => (
        <ListItem
          title={fullName}
          description={jobTitle}
          left={<InitialsAvatar name={fullName} />}
        />
      )}
    />
  );
}
