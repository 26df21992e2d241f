import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { useThread } from '../../../queries/messages';
import { hasDisplayableData } from '../../../utils/queryState';
import { AnnouncementThread } from './AnnouncementThread';
import { DirectThread } from './DirectThread';

export function ThreadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const threadQuery = useThread(route.params.id);
  const thread = threadQuery.data;
  const title = thread && (thread.peer?.fullName ?? t('messages.announcement'));

  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({ title });
    }
  }, [navigation, title]);

  if (!hasDisplayableData(threadQuery)) {
    return <PlaceholderPage query={threadQuery} />;
  }
  return (
    <KeyboardAvoidingView
      // A link can reuse this screen for another thread, which must not inherit the draft.
      key={thread.id}
      behavior="padding"
      automaticOffset
      // The composer's padding for the home bar may slide under the keyboard.
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      {thread.peer ? <DirectThread thread={thread} /> : <AnnouncementThread thread={thread} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
