import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { usePunchChangeForm } from './usePunchChangeForm';

export function VoidPunchSheet({ punch, onClose }) {
  const { t } = useTranslation();
  const { formatDatedPunchTimes } = usePunchFormat();
  const form = usePunchChangeForm({
    memberId: punch.memberId,
    isReviewer: punch.canReview,
    buildChange: () => ({ punchId: punch.id, isVoid: true }),
    savedText: t('corrections.voided'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('corrections.voidTitle')}
      subtitle={formatDatedPunchTimes(punch)}
      submitLabel={t(punch.canReview ? 'corrections.confirmVoid' : 'corrections.send')}
      submitVariant={punch.canReview ? 'danger' : 'primary'}
      onClose={onClose}
    >
      <Callout tone="warning" icon="alert-circle" text={t('corrections.voidHint')} />
      <FormTextInput form={form} name="reason" label={t('corrections.reason')} />
    </FormSheet>
  );
}
