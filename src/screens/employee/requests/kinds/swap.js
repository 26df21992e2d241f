import { isUnacceptedSwap } from '@hourwell/domain/requests/shiftRequests';
import { useTranslation } from 'react-i18next';
import { DetailLines } from '../../../../components/DetailLines';
import { useViewer } from '../../../../queries/viewer';
import { RequestedShiftsSection } from '../RequestedShiftsSection';
import { useShiftFormatter } from '../useShiftFormatter';

/** `returnText` is undefined until the colleague has accepted. */
function useSwapTexts(request) {
  const { t } = useTranslation();
  const formatShift = useShiftFormatter();
  const { shift, returnShift } = request.snapshot;
  const returnText = returnShift ? formatShift(returnShift) : t('requests.swap.noReturnShift');

  return {
    shiftText: formatShift(shift),
    returnText: isUnacceptedSwap(request) ? undefined : returnText,
  };
}

function SwapLines({ request }) {
  const { t } = useTranslation();
  const { shiftText, returnText } = useSwapTexts(request);
  const isColleague = useViewer().member.id === request.colleagueId;
  const lines = [
    isColleague
      ? { label: t('requests.swap.from'), text: request.fullName }
      : { label: t('requests.swap.with'), text: request.colleagueName },
    { label: t('requests.shift'), text: shiftText },
    { label: t('requests.swap.inReturn'), text: returnText },
  ];

  return <DetailLines lines={lines.filter(line => line.text)} />;
}

function SwapSections({ request }) {
  const { t } = useTranslation();
  const { shiftText, returnText } = useSwapTexts(request);
  const { fullName, colleagueName, staleCode } = request;

  return (
    <RequestedShiftsSection
      staleCode={staleCode}
      lines={[
        { label: t('requests.swap.goesTo', { fullName, colleagueName }), text: shiftText },
        { label: t('requests.swap.returnGoesTo', { fullName }), text: returnText },
      ]}
    />
  );
}

export const swap = {
  getTitleKey: () => 'requests.swap.title',
  Lines: SwapLines,
  Sections: SwapSections,
};
