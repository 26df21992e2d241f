import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useDebouncedCallback } from 'use-debounce';
import { colors, radii, sizes, typography } from '../theme/tokens';
import { createIconRenderer } from './FeatherIcon';

const DEBOUNCE_MS = 200;

/** Calls `onSearch` with the text when the typing pauses. */
export function SearchInput({ onSearch, label }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const reportText = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(newText) {
    setText(newText);
    reportText(newText.trim());
  }

  return (
    <Searchbar
      value={text}
      onChangeText={changeText}
      placeholder={label ?? t('common.search')}
      aria-label={label ?? t('common.search')}
      icon={createIconRenderer('search')}
      clearIcon={createIconRenderer('x')}
      clearAccessibilityLabel={t('common.clear')}
      autoCorrect={false}
      autoCapitalize="none"
      placeholderTextColor={colors.textMuted}
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.md, backgroundColor: colors.fill },
  input: { minHeight: sizes.input, fontSize: typography.body.fontSize, color: colors.text },
});
