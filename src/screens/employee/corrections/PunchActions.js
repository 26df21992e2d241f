import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { PunchReviewSheet } from '../../manager/review/PunchReviewSheet';
import { VoidPunchSheet } from './VoidPunchSheet';

function getEditLabelKey({ canReview, outAt }) {
  if (!canReview) {
    return 'corrections.askToCorrect';
  }
  return outAt ? 'corrections.edit' : 'corrections.closeOrEdit';
}

export function PunchActions({ punch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isReviewable = punch.canReview && punch.flags.length > 0;

  return (
    <>
      <ButtonRow>
        <ActionButton
          variant="danger"
          label={t(punch.canReview ? 'corrections.void' : 'corrections.askToVoid')}
          onPress={() => setSheetName('void')}
        />
        <ActionButton
          variant={isReviewable ? 'secondary' : 'primary'}
          label={t(getEditLabelKey(punch))}
          onPress={() => navigation.navigate('PunchCorrection', { punchId: punch.id })}
        />
      </ButtonRow>
      {isReviewable ? (
        <ActionButton label={t('corrections.review')} onPress={() => setSheetName('review')} />
      ) : null}
      {sheetName === 'review' ? <PunchReviewSheet punch={punch} onClose={closeSheet} /> : null}
      {sheetName === 'void' ? <VoidPunchSheet punch={punch} onClose={closeSheet} /> : null}
    </>
  );
}
