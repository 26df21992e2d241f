import { formatReportRange } from '@hourwell/domain/reports/ranges';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { useReportSnapshot } from '../../../queries/reports';
import { spacing } from '../../../theme/tokens';
import { hasDisplayableData } from '../../../utils/queryState';
import { ReportView } from './ReportView';

export function ReportSnapshotScreen({ navigation, route }) {
  const { t } = useTranslation();
  const snapshotQuery = useReportSnapshot(route.params.shareId);
  const share = hasDisplayableData(snapshotQuery) ? snapshotQuery.data.share : null;

  const title = t(share ? `reports.types.${share.type}.title` : 'screens.ReportSnapshot');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return <ReportView query={snapshotQuery} header={share && <SenderSection share={share} />} />;
}

function SenderSection({ share: { senderName, sentAt, range, note } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <ListSection note={t('reports.snapshotNote', { time: formatDateTime(sentAt) })}>
      <ListItem
        title={t('reports.sender', { name: senderName })}
        description={formatReportRange(range)}
        left={<InitialsAvatar name={senderName} />}
      />
      {note ? <AppText style={styles.note}>{note}</AppText> : null}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
