import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useColumnPadding } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { PageFooter } from '../PageFooter';
import { FormSubmit } from './FormSubmit';

/** A screen body for a `useApiForm` form. Leaving it with unsaved input asks first. */
export function FormPage({ form, submitLabel, blockedReason, children }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const columnPadding = useColumnPadding();
  const confirmDiscard = useDiscardConfirmation();
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(form.isDirty && !form.isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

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
