import { formatReportRange } from '@hourwell/domain/reports/ranges';
import { forwardSchema } from '@hourwell/domain/reports/schemas';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../../components/EmptyView';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { ModalSheet } from '../../../components/ModalSheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useForwardReport, useReportRecipients } from '../../../queries/reports';
import { showToast } from '../../../utils/toast';
import { RecipientsField } from './RecipientsField';

export function ForwardSheet({ type, range, onClose }) {
  const { t } = useTranslation();
  const recipientsQuery = useReportRecipients();
  // A selected recipient can leave the list while the sheet is open.
  const isListed = id => recipientsQuery.data.items.some(recipient => recipient.id === id);

  const form = useApiForm({
    schema: forwardSchema,
    defaultValues: { recipientIds: [], note: '' },
    buildInput: ({ recipientIds, note }) => ({
      ...range,
      recipientIds: recipientIds.filter(isListed),
      note,
    }),
    mutation: useForwardReport(type),
    onSuccess() {
      showToast(t('reports.forwarded'));
      onClose();
    },
  });

  const sheetProps = {
    title: t('reports.forwardTitle'),
    subtitle: `${t(`reports.types.${type}.title`)}\n${formatReportRange(range)}`,
    onClose,
  };

  if (recipientsQuery.data?.items.length === 0) {
    return (
      <ModalSheet {...sheetProps}>
        <EmptyView
          icon="users"
          title={t('reports.noRecipients')}
          text={t('reports.noRecipientsHint')}
        />
      </ModalSheet>
    );
  }
  return (
    <FormSheet form={form} submitLabel={t('reports.send')} {...sheetProps}>
      <RecipientsField form={form} query={recipientsQuery} />
      <FormTextInput form={form} name="note" label={t('reports.note')} multiline />
    </FormSheet>
  );
}
