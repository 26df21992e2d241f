import { useTranslation } from 'react-i18next';
import { DetailLines } from '../../../../components/DetailLines';
import { RequestedShiftsSection } from '../RequestedShiftsSection';
import { useShiftFormatter } from '../useShiftFormatter';

function useChangeLines({ snapshot, payload }) {
  const { t } = useTranslation();
  const formatShift = useShiftFormatter();

  return [
    { label: t('requests.change.original'), text: formatShift(snapshot.shift) },
    { label: t('requests.requested'), text: formatShift(payload) },
  ];
}

function ChangeLines({ request }) {
  return <DetailLines lines={useChangeLines(request)} />;
}

function ChangeSections({ request }) {
  return <RequestedShiftsSection staleCode={request.staleCode} lines={useChangeLines(request)} />;
}

export const change = {
  getTitleKey: () => 'requests.change.title',
  Lines: ChangeLines,
  Sections: ChangeSections,
};
