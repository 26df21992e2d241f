import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, spacing } from '../theme/tokens';
import { AppText } from './AppText';

export function Wordmark() {
  const { t } = useTranslation();

  return (
    <View style={styles.wordmark}>
      <Svg width={28} height={28} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.accent} />
        <Path
          d="M24 11a13 13 0 1 0 13 13M18.5 22.5 24 28l11-13"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="heading">{t('common.appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
