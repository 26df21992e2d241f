import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { usePickFile } from '../../../queries/staffFiles';
import { showErrorToast } from '../../../utils/toast';
import { ColumnGuideSection } from './ColumnGuideSection';
import { ExportSection } from './ExportSection';
import { ImportPreview } from './ImportPreview';

export function ImportStaffScreen() {
  const { t } = useTranslation();
  const picker = usePickFile();
  // `pickCount` resets the preview's answers, which belong to one file.
  const [{ file, pickCount }, setSelection] = useState({ file: null, pickCount: 0 });
  const [result, setResult] = useState(null);

  function selectFile(nextFile, importResult = null) {
    setSelection({ file: nextFile, pickCount: pickCount + 1 });
    setResult(importResult);
  }

  function pickFile() {
    picker.mutate(undefined, {
      onSuccess: pickedFile => pickedFile && selectFile(pickedFile),
      onError: showErrorToast,
    });
  }

  if (file) {
    return (
      <ImportPreview
        key={pickCount}
        file={file}
        onPickFile={pickFile}
        onClose={importResult => selectFile(null, importResult)}
      />
    );
  }
  return (
    <Page>
      {result ? <ResultCallout result={result} /> : null}
      <Panel isPadded>
        <AppText variant="heading" role="heading">
          {t('staffFiles.importTitle')}
        </AppText>
        <AppText variant="detail">{t('staffFiles.importText')}</AppText>
        <ActionButton icon="upload" label={t('staffFiles.chooseFile')} onPress={pickFile} />
      </Panel>
      <ExportSection />
      <ColumnGuideSection />
    </Page>
  );
}

function ResultCallout({ result: { createdCount, updatedCount } }) {
  const { t } = useTranslation();
  const sentences = [
    createdCount > 0 && t('staffFiles.result.created', { count: createdCount }),
    updatedCount > 0 && t('staffFiles.result.updated', { count: updatedCount }),
  ];

  return (
    <Callout
      tone="success"
      icon="check-circle"
      title={t('staffFiles.result.title')}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}
