import { hasTapFlag } from '@hourwell/domain/punches/flags';
import { reviewSchema } from '@hourwell/domain/punches/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { FormFailure } from '../../../components/form/FormFailure';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { ModalSheet } from '../../../components/ModalSheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { useReviewPunch } from '../../../queries/punchReviews';
import { showToast } from '../../../utils/toast';
import { PunchSummary } from '../../employee/corrections/PunchSummary';

export function PunchReviewSheet({ punch, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFlags } = usePunchFormat();
  const form = useApiForm({
    schema: reviewSchema,
    defaultValues: { comment: '' },
    mutation: useReviewPunch(punch.id),
    onSuccess() {
      showToast(t('punchReview.reviewed'));
      onClose();
    },
  });

  function openCorrection() {
    onClose();
    navigation.navigate('PunchCorrection', {
      punchId: punch.id,
      reason: form.getValues('comment'),
    });
  }

  return (
    <ModalSheet
      title={punch.fullName}
      subtitle={formatFlags(punch.flags)}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
    >
      <PunchSummary punch={punch} />
      <FormTextInput form={form} name="comment" label={t('decision.comment')} />
      <FormFailure form={form} />
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={t('punchReview.keepServerTime')}
          disabled={form.isSubmitting}
          onPress={() => form.submit({ resolution: 'keep_server_time' })}
        />
        <ActionButton
          variant={hasTapFlag(punch) ? 'secondary' : 'primary'}
          label={t(punch.outAt || hasTapFlag(punch) ? 'corrections.edit' : 'corrections.close')}
          disabled={form.isSubmitting}
          onPress={openCorrection}
        />
        {hasTapFlag(punch) ? (
          <ActionButton
            label={t('punchReview.useDeviceTime')}
            disabled={form.isSubmitting}
            onPress={() => form.submit({ resolution: 'use_device_time' })}
          />
        ) : null}
      </ButtonRow>
    </ModalSheet>
  );
}
