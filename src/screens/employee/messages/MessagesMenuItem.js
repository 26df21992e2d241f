import { MenuItem } from '../../../components/MenuItem';

export function MessagesMenuItem() {
  return <MenuItem routeName="Messages" icon="message-square" />;
}
