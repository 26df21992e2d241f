import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useRecordTap } from '../../../stores/punchQueue';
import { showErrorToast } from '../../../utils/toast';

const PROPS_BY_KIND = {
  in: { icon: 'log-in', variant: 'primary', isLarge: true },
  out: { icon: 'log-out', variant: 'dark', isLarge: true },
};

export function PunchButton({ kind, note, isSecondary, onRecorded }) {
  const { t } = useTranslation();
  const recordTap = useRecordTap();

  function handlePress() {
    recordTap(kind, note).then(isStored => isStored && onRecorded?.(), showErrorToast);
  }

  return (
    <ActionButton
      {...(isSecondary ? { variant: 'secondary' } : PROPS_BY_KIND[kind])}
      label={t(`punches.action.${kind}`)}
      onPress={handlePress}
    />
  );
}
