import { formatDate } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useViewer } from '../../../queries/viewer';
import { spacing } from '../../../theme/tokens';

/** Accepts both "José Sample" and "Sample, José". */
function getGivenName(fullName) {
  return fullName.split(', ').at(-1).split(' ')[0];
}

export function Greeting() {
  const { t } = useTranslation();
  const { member, org, today } = useViewer();

  return (
    <View style={styles.greeting}>
      <AppText variant="title" role="heading">
        {t('home.greeting', { name: getGivenName(member.fullName) })}
      </AppText>
      <AppText variant="detail">{`${formatDate(today, 'EEEE d MMMM')} · ${org.name}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 2, paddingHorizontal: spacing.xs },
});
