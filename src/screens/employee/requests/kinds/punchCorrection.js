import { getChangeAction } from '@hourwell/domain/punches/corrections';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailLines } from '../../../../components/DetailLines';
import { HoursEffectSection } from '../../corrections/HoursEffectSection';
import { TimesSection } from '../../corrections/TimesSection';
import { useTimeLines } from '../../corrections/useTimeLines';

function CorrectionLines({ request }) {
  return <DetailLines lines={useTimeLines().listCorrectionLines(request)} />;
}

function CorrectionSections({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listCorrectionLines } = useTimeLines();
  const { payload, punch, hoursEffect } = request;
  const openPunch = () => navigation.navigate('PunchDetail', { id: payload.punchId });

  return (
    <>
      <TimesSection
        title={t('requests.times')}
        action={payload.punchId && { label: t('requests.openPunch'), onPress: openPunch }}
        lines={listCorrectionLines(request)}
      />
      {hoursEffect ? (
        <HoursEffectSection
          hoursEffect={hoursEffect}
          isPunchOpen={punch?.status === 'open' && !payload.isVoid}
        />
      ) : null}
    </>
  );
}

export const punchCorrection = {
  getTitleKey: ({ payload, snapshot }) =>
    `requests.correctionTitles.${getChangeAction(payload, snapshot)}`,
  Lines: CorrectionLines,
  Sections: CorrectionSections,
};
