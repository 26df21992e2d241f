import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';

function ToastBody({ icon, text1: text, isVisible }) {
  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isVisible, text]);

  if (!text) {
    return null;
  }
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <FeatherIcon name={icon} size={18} color={colors.onAccent} />
      <AppText variant="strong" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const rendererByType = {
  success: props => <ToastBody {...props} icon="check" />,
  error: props => <ToastBody {...props} icon="alert-circle" />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={rendererByType} topOffset={top + spacing.sm} visibilityTime={3000} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1, color: colors.onAccent },
});
