import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/ButtonRow';
import { BonusSheet } from './BonusSheet';
import { GrossAdjustmentSheet } from './GrossAdjustmentSheet';

/** The route's `edit` param names the open sheet, so that a warning can link to it. */
export function PayslipControls({ payslip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { edit } = useRoute().params;
  const isDraft = payslip.state === 'draft';
  const closeSheet = () => navigation.setParams({ edit: undefined });

  return (
    <>
      {isDraft ? null : (
        <AppText variant="detail" align="center">
          {t('payroll.readOnly')}
        </AppText>
      )}
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={t(payslip.bonus > 0 ? 'payroll.editBonus' : 'payroll.addBonus')}
          disabled={!isDraft}
          onPress={() => navigation.setParams({ edit: 'bonus' })}
        />
        <ActionButton
          variant="secondary"
          label={t('payroll.adjust')}
          disabled={!isDraft}
          onPress={() => navigation.setParams({ edit: 'adjustment' })}
        />
      </ButtonRow>
      {isDraft && edit === 'bonus' ? <BonusSheet payslip={payslip} onClose={closeSheet} /> : null}
      {isDraft && edit === 'adjustment' ? (
        <GrossAdjustmentSheet payslip={payslip} onClose={closeSheet} />
      ) : null}
    </>
  );
}
