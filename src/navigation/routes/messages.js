import { MessagesScreen } from '../../screens/employee/messages/MessagesScreen';
import { NewMessageScreen } from '../../screens/employee/messages/NewMessageScreen';
import { ThreadReadersScreen } from '../../screens/employee/messages/ThreadReadersScreen';
import { ThreadScreen } from '../../screens/employee/messages/ThreadScreen';

export const messageRoutes = [
  { name: 'Messages', path: 'messages', component: MessagesScreen },
  { name: 'NewMessage', path: 'messages/new', component: NewMessageScreen },
  { name: 'Thread', path: 'messages/:id', component: ThreadScreen },
  { name: 'ThreadReaders', path: 'messages/:id/readers', component: ThreadReadersScreen },
];
