import { formatFullDate } from '@hourwell/domain/format';
import { canDeleteDocument } from '@hourwell/domain/members/documents';
import { getDateInZone } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { IconAction } from '../../../components/IconAction';
import { ListItem } from '../../../components/ListItem';
import { useDeleteDocument, useOpenDocument } from '../../../queries/documents';
import { useViewer } from '../../../queries/viewer';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { showErrorToast, showToast } from '../../../utils/toast';
import { formatFileSize } from './recordText';

export function DocumentListItem({ document }) {
  const { t } = useTranslation();
  const { member: actor, org } = useViewer();
  const download = useOpenDocument();
  const canDelete = canDeleteDocument(actor, document);
  const summary = t('documents.summary', {
    date: formatFullDate(getDateInZone(document.createdAt, org.timezone)),
    size: formatFileSize(t, document.sizeBytes),
    name: document.uploaderName,
  });

  // The delete button overlays the row, because a screen reader cannot reach a nested button.
  return (
    <View style={styles.row}>
      <ListItem
        icon="file-text"
        title={document.fileName}
        description={download.isPending ? t('documents.opening') : summary}
        right={canDelete ? <View style={styles.actionSpacer} /> : null}
        hasChevron={!canDelete}
        disabled={download.isPending}
        onPress={() => download.mutate(document, { onError: showErrorToast })}
      />
      {canDelete ? <DeleteDocumentButton document={document} /> : null}
    </View>
  );
}

function DeleteDocumentButton({ document: { id, fileName } }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const deletion = useDeleteDocument();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('documents.deleteTitle'),
      text: t('documents.deleteText', { fileName }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutateAsync(id).then(() => showToast(t('documents.deleted')), showErrorToast);
    }
  }

  return (
    <View style={styles.action}>
      <IconAction
        icon="trash-2"
        label={t('documents.delete', { fileName })}
        color={colors.textMuted}
        disabled={deletion.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  action: { position: 'absolute', right: spacing.xs },
  actionSpacer: { width: sizes.touchTarget - spacing.xl },
});
