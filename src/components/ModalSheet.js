import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { DialogHeader } from './DialogHeader';

export const IsInSheetContext = createContext(false);

/**
 * A bottom sheet that is open while it is mounted and its screen has the focus. With
 * `hasUnsavedInput`, closing it asks first.
 */
export function ModalSheet(props) {
  return useIsFocused() ? (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  ) : null;
}

function useAndroidBackButton(onPress) {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()).remove;
    }
  }, []);
}

function SheetOverlay({ title, subtitle, hasUnsavedInput, onClose, children }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose() {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      onClose();
    }
  }
  useAndroidBackButton(requestClose);

  return (
    <View role="dialog" aria-modal style={styles.overlay} onAccessibilityEscape={requestClose}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} style={styles.overlay} onPress={requestClose} />
      </Animated.View>
      <BottomSheet
        // Otherwise a screen reader treats the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        enablePanDownToClose={!hasUnsavedInput}
        onClose={onClose}
        topInset={insets.top + spacing.xl}
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        containerStyle={{ marginHorizontal: Math.max(0, (width - sizes.column) / 2) }}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <DialogHeader title={title} subtitle={subtitle} onClose={requestClose} />
            <IsInSheetContext value={true}>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  handle: { width: 36, backgroundColor: colors.hairline },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
