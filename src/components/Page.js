import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useColumnPadding } from '../hooks/useLayout';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/tokens';
import { PageFooter } from './PageFooter';

/** A scrolling screen body with pull to refresh. For a paged list use QueryList instead. */
export function Page({ children, footer, isWide }) {
  const columnPadding = useColumnPadding({ isWide });
  const refreshProps = usePullToRefresh();

  return (
    <View style={styles.page}>
      <ScrollView
        contentContainerStyle={[styles.content, columnPadding]}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {children}
      </ScrollView>
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: spacing.lg },
});
