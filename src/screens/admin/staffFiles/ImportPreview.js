import { importOptionsSchema } from '@hourwell/domain/staffFiles/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { FormSubmit } from '../../../components/form/FormSubmit';
import { IconAction } from '../../../components/IconAction';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { LoadingView } from '../../../components/LoadingView';
import { Page } from '../../../components/Page';
import { useApiForm } from '../../../hooks/useApiForm';
import { useImportPreview, useImportStaff } from '../../../queries/staffFiles';
import { useViewer } from '../../../queries/viewer';
import { ImportOptions } from './ImportOptions';
import { IssueList } from './IssueList';
import { PlanList } from './PlanList';
import { PreviewErrorCallout } from './PreviewErrorCallout';

/** `onClose` receives the import's result, or nothing when the user removes the file. */
export function ImportPreview({ file, onPickFile, onClose }) {
  const { t } = useTranslation();
  const { today } = useViewer();

  function buildInput({ effectiveDate, dateOrder }) {
    return { file, effectiveDate, dateOrder: dateOrder ?? undefined };
  }

  const form = useApiForm({
    schema: importOptionsSchema,
    defaultValues: { effectiveDate: today, dateOrder: null },
    buildInput,
    mutation: useImportStaff(),
    onSuccess: result => onClose(result),
  });
  const values = useWatch({ control: form.control });
  const { data: plan, error, refetch } = useImportPreview(buildInput(values));

  const header = (
    <>
      <ListSection>
        <ListItem
          icon="file-text"
          title={file.name}
          right={
            <IconAction icon="x" label={t('staffFiles.removeFile')} onPress={() => onClose()} />
          }
        />
      </ListSection>
      <ImportOptions form={form} values={values} plan={plan} error={error} />
    </>
  );
  const pickButton = (
    <ActionButton variant="secondary" label={t('staffFiles.chooseAnother')} onPress={onPickFile} />
  );

  if (plan) {
    const hasChanges = plan.createdCount + plan.updatedCount > 0;
    const label = t('staffFiles.confirm', { count: plan.createdCount });
    const footer = hasChanges ? (
      <FormSubmit form={form} label={label} />
    ) : (
      <>
        <Callout text={t('staffFiles.noChanges')} />
        {pickButton}
      </>
    );
    return <PlanList plan={plan} header={header} footer={footer} />;
  }
  if (error?.code === 'invalid_rows') {
    return <IssueList issues={error.details.rows} header={header} footer={pickButton} />;
  }
  return (
    <Page footer={error ? pickButton : null}>
      {header}
      {error ? <PreviewErrorCallout error={error} onRetry={refetch} /> : <LoadingView />}
    </Page>
  );
}
