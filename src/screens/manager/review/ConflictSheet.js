import { dismissalSchema } from '@hourwell/domain/punches/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { FormFailure } from '../../../components/form/FormFailure';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { ModalSheet } from '../../../components/ModalSheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { useDismissConflict } from '../../../queries/punchReviews';
import { showToast } from '../../../utils/toast';
import { HoursEffectSection } from '../../employee/corrections/HoursEffectSection';
import { TimesSection } from '../../employee/corrections/TimesSection';
import { useTimeLines } from '../../employee/corrections/useTimeLines';

function buildCorrectionParams({ memberId, suggestion }) {
  const params = { ...suggestion, memberId, conflictIds: suggestion.conflictIds.join(',') };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value !== null));
}

export function ConflictSheet({ conflict, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDatedPunchTimes } = usePunchFormat();
  const { listConflictLines } = useTimeLines();
  const form = useApiForm({
    schema: dismissalSchema,
    defaultValues: { comment: '' },
    mutation: useDismissConflict(conflict.id),
    onSuccess() {
      showToast(t('conflicts.dismissed'));
      onClose();
    },
  });
  const { suggestion } = conflict;
  const hasSuggestion = Boolean(suggestion.punchId || (suggestion.inAt && suggestion.outAt));

  function openCorrection() {
    onClose();
    navigation.navigate('PunchCorrection', {
      ...buildCorrectionParams(conflict),
      reason: form.getValues('comment'),
    });
  }

  return (
    <ModalSheet
      title={conflict.fullName}
      subtitle={t(`conflicts.titles.${conflict.kind}`)}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
    >
      <TimesSection
        lines={[
          ...listConflictLines(conflict),
          { label: t('corrections.note'), text: conflict.note },
          {
            label: t('conflicts.suggestion'),
            text: hasSuggestion && formatDatedPunchTimes(suggestion),
          },
        ]}
        note={t(`conflicts.hints.${conflict.kind}`)}
      />
      {hasSuggestion ? (
        <HoursEffectSection
          title={t('conflicts.suggestionEffect')}
          hoursEffect={conflict.hoursEffect}
          isPunchOpen={!suggestion.outAt}
        />
      ) : null}
      <FormTextInput form={form} name="comment" label={t('decision.comment')} />
      <FormFailure form={form} />
      <ButtonRow>
        <ActionButton
          variant="danger"
          label={t('common.dismiss')}
          disabled={form.isSubmitting}
          onPress={form.submit}
        />
        <ActionButton
          label={t(suggestion.punchId ? 'corrections.edit' : 'corrections.add')}
          disabled={form.isSubmitting}
          onPress={openCorrection}
        />
      </ButtonRow>
    </ModalSheet>
  );
}
