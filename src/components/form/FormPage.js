import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnPadding } from '../../hooks/useLayout';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import { spacing } from '../../theme/tokens';
import { PageFooter } from '../PageFooter';
import { FormSubmit } from './FormSubmit';

/** A screen body for a `useApiForm` form. Leaving it with unsaved input asks first. */
export function FormPage({ form, submitLabel, blockedReason, children }) {
  const { bottom } = useSafeAreaInsets();
  const columnPadding = useColumnPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  useUnsavedInputGuard(form.isDirty && !form.isSubmitting);

  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.fields, columnPadding]}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <PageFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <FormSubmit form={form} label={submitLabel} blockedReason={blockedReason} />
        </PageFooter>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  fields: { gap: spacing.lg },
});
