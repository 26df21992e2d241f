import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnPadding } from '../hooks/useLayout';
import { colors, spacing } from '../theme/tokens';
import { DialogHeader } from './DialogHeader';
import { ListSection } from './ListSection';
import { OptionItem } from './OptionItem';
import { QueryList } from './QueryList';
import { SearchInput } from './SearchInput';

/**
 * A full-screen searchable list of `query.data.items`, from which one is chosen. `getItemProps`
 * returns an item's ListItem props. With `noneLabel`, a first row selects null.
 */
export function SearchDialog({
  title,
  query,
  getItemProps,
  selectedId,
  noneLabel,
  onSearch,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useColumnPadding();

  function selectItem(item) {
    onSelect(item);
    onClose();
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.dialog}>
        <View style={[styles.header, { paddingTop: top + spacing.sm, paddingHorizontal }]}>
          <DialogHeader title={title} onClose={onClose} />
          <SearchInput onSearch={onSearch} />
        </View>
        <QueryList
          query={query}
          header={
            noneLabel ? (
              <ListSection>
                <OptionItem
                  title={noneLabel}
                  isSelected={!selectedId}
                  onPress={() => selectItem(null)}
                />
              </ListSection>
            ) : null
          }
          empty={{ icon: 'search', title: t('common.noMatches'), text: t('common.noMatchesHint') }}
          renderItem={({ item }) => (
            <OptionItem
              {...getItemProps(item)}
              isSelected={item.id === selectedId}
              onPress={() => selectItem(item)}
            />
          )}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.xs, paddingBottom: spacing.md, backgroundColor: colors.surface },
});
