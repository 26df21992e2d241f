import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { getErrorText } from '../../../i18n/errorText';
import { usePunchedInAt } from '../../../stores/punchQueue';
import { useConfirmedTap } from './useConfirmedTap';

const PROPS_BY_KIND = {
  in: { icon: 'log-in', variant: 'primary' },
  out: { icon: 'log-out', variant: 'dark' },
};

/** The button for the next tap. With `hasSecondaryAction`, "Punch in" stays while punched in. */
export function PunchButton({ hasSecondaryAction }) {
  const { t } = useTranslation();
  const kind = usePunchedInAt() ? 'out' : 'in';
  const { mutate: recordTap, error } = useConfirmedTap();
  const isErrorOutdated = error?.code === 'already_punched_in' && kind === 'in';

  return (
    <>
      {error && !isErrorOutdated ? (
        <Callout tone="danger" icon="alert-circle" text={getErrorText(error)} />
      ) : null}
      <ActionButton
        {...PROPS_BY_KIND[kind]}
        isLarge
        label={t(`punches.action.${kind}`)}
        onPress={() => recordTap({ kind })}
      />
      {hasSecondaryAction && kind === 'out' ? (
        <ActionButton
          variant="secondary"
          label={t('punches.action.in')}
          onPress={() => recordTap({ kind: 'in' })}
        />
      ) : null}
    </>
  );
}
