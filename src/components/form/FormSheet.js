import { ModalSheet } from '../ModalSheet';
import { FormSubmit } from './FormSubmit';

/** A bottom sheet for a short `useApiForm` form. `secondaryAction` is shown under the button. */
export function FormSheet({
  form,
  submitLabel,
  submitVariant,
  blockedReason,
  secondaryAction,
  children,
  ...sheetProps
}) {
  return (
    <ModalSheet {...sheetProps} hasUnsavedInput={form.isDirty}>
      {children}
      <FormSubmit
        form={form}
        label={submitLabel}
        variant={submitVariant}
        blockedReason={blockedReason}
      />
      {secondaryAction}
    </ModalSheet>
  );
}
