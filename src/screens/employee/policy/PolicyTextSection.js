import { formatFullDate } from '@hourwell/domain/format';
import { getDateInZone } from '@hourwell/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { usePolicy } from '../../../queries/leave';
import { useViewer } from '../../../queries/viewer';
import { spacing } from '../../../theme/tokens';

// A longer text starts collapsed, so that the leave types stay within reach.
const MAX_EXPANDED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 6;

export function PolicyTextSection({ canEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useViewer().org;
  const policyQuery = usePolicy();
  const policy = policyQuery.data;
  const editAction = { label: t('common.edit'), onPress: () => navigation.navigate('EditPolicy') };
  const updateDate = policy?.text && formatFullDate(getDateInZone(policy.updatedAt, timezone));

  return (
    <ListSection
      title={t('leave.policy.title')}
      action={canEdit ? editAction : undefined}
      note={updateDate && t('leave.policy.updated', { date: updateDate })}
    >
      {policy ? null : <QueryPlaceholder query={policyQuery} />}
      {policy?.text ? <PolicyText text={policy.text} /> : null}
      {policy?.text === '' ? (
        <ListItem
          tone="neutral"
          title={t('leave.policy.empty')}
          description={t(canEdit ? 'leave.policy.textHint' : 'leave.policy.emptyHint')}
        />
      ) : null}
    </ListSection>
  );
}

function PolicyText({ text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = text.length > MAX_EXPANDED_LENGTH && !isExpanded;

  return (
    <>
      <View style={styles.text}>
        <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</AppText>
      </View>
      {isCollapsed ? (
        <ListItem
          tone="accent"
          title={t('leave.policy.expand')}
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.lg },
});
