import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CountBadge } from './CountBadge';
import { ListItem } from './ListItem';

/** A row that opens the route `routeName`. Renders nothing when the member's role lacks the route. */
export function MenuItem({ routeName, count, ...listItemProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermitted = useNavigationState(state => state.routeNames.includes(routeName));

  if (!isPermitted) {
    return null;
  }
  return (
    <ListItem
      title={t(`screens.${routeName}`)}
      right={<CountBadge count={count} />}
      onPress={() => navigation.navigate(routeName)}
      {...listItemProps}
    />
  );
}
