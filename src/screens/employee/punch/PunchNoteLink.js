import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../../components/TextLink';
import { usePunchedInAt } from '../../../stores/punchQueue';
import { PunchNoteSheet } from './PunchNoteSheet';

export function PunchNoteLink() {
  const { t } = useTranslation();
  const punchedInAt = usePunchedInAt();
  // Fixed when the sheet opens, so that its button never changes meaning while the member types.
  const [sheetKind, setSheetKind] = useState(null);

  return (
    <>
      <TextLink
        label={t('punches.addNote')}
        onPress={() => setSheetKind(punchedInAt ? 'out' : 'in')}
      />
      {sheetKind ? <PunchNoteSheet kind={sheetKind} onClose={() => setSheetKind(null)} /> : null}
    </>
  );
}
