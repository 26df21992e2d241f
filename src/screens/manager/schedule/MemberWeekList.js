import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryList } from '../../../components/QueryList';
import { useGridMargin } from '../../employee/schedule/useGridMargin';

export function MemberWeekList({ query, renderItem }) {
  const { t } = useTranslation();
  const gridMargin = useGridMargin();

  return (
    <View style={styles.viewport}>
      <View style={[styles.list, { marginHorizontal: gridMargin }]}>
        <QueryList
          isWide
          query={query}
          getKey={memberWeek => memberWeek.memberId}
          renderItem={renderItem}
          empty={{
            icon: 'search',
            title: t('common.noMatches'),
            text: t('schedule.noMembersHint'),
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  list: { flex: 1 },
});
