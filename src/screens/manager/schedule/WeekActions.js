import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/ButtonRow';
import { StatusLabel } from '../../../components/StatusLabel';
import { CopyWeekButton } from './CopyWeekButton';
import { PublishWeekButton } from './PublishWeekButton';

function describeWeekStatus(t, { draftCount, publishedCount }) {
  if (draftCount > 0) {
    const label = t('schedule.draftCount', { count: draftCount });
    return { tone: 'warning', label, hint: t('schedule.draftLegend') };
  }
  if (publishedCount > 0) {
    return { tone: 'success', label: t('schedule.allPublished') };
  }
  return { label: t('schedule.noShifts'), hint: t('schedule.noShiftsManagerHint') };
}

export function WeekActions({ weekKey, team, schedule }) {
  const { t } = useTranslation();
  const { tone, label, hint } = describeWeekStatus(t, schedule);

  return (
    <>
      <View>
        <StatusLabel tone={tone} label={label} />
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </View>
      <ButtonRow>
        <CopyWeekButton weekKey={weekKey} team={team} />
        <PublishWeekButton weekKey={weekKey} team={team} draftCount={schedule.draftCount} />
      </ButtonRow>
    </>
  );
}
