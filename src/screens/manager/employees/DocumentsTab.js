import { canAddDocument } from '@hourwell/domain/members/documents';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { QueryList } from '../../../components/QueryList';
import { useAddDocument, useDocuments } from '../../../queries/documents';
import { useViewer } from '../../../queries/viewer';
import { useAdapters } from '../../../stores/device';
import { showErrorToast, showToast } from '../../../utils/toast';
import { DocumentListItem } from './DocumentListItem';

export function DocumentsTab({ memberQuery, header }) {
  const { t } = useTranslation();
  const member = memberQuery.data;
  const canAdd = canAddDocument(useViewer().member, member);

  return (
    <QueryList
      query={useDocuments(member.id)}
      header={header}
      footer={canAdd ? <AddDocumentButton memberId={member.id} /> : null}
      empty={{
        icon: 'file-text',
        title: t('documents.empty'),
        text: t(canAdd ? 'documents.emptyUploaderHint' : 'documents.emptyReaderHint'),
      }}
      renderItem={({ item }) => <DocumentListItem document={item} />}
    />
  );
}

function AddDocumentButton({ memberId }) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const upload = useAddDocument(memberId);

  async function addDocument() {
    const file = await files.pickFile();
    if (file) {
      await upload.mutateAsync(file);
      showToast(t('documents.added'));
    }
  }

  return (
    <ActionButton
      icon="plus"
      label={t('documents.add')}
      isLoading={upload.isPending}
      onPress={() => addDocument().catch(showErrorToast)}
    />
  );
}
