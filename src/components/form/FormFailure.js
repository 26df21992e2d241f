import { Callout } from '../Callout';

/** Shows why the last submission failed, when the cause is not one field. */
export function FormFailure({ form }) {
  return form.failure ? (
    <Callout tone="danger" icon="alert-circle" text={form.failure.message} />
  ) : null;
}
