import { formatDate } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { colors } from '../../../theme/tokens';
import { GridCell, GridCellText } from './GridCell';
import { joinDetails, useScheduleText } from './useScheduleText';

export function ShiftCell({ shift, fullName, onPress }) {
  const { t } = useTranslation();
  const { formatShiftTimes, formatCompactTime } = useScheduleText();
  const isWide = useIsWideWindow();
  const isDraft = shift.state === 'draft';
  const tone = isDraft ? 'neutral' : 'accent';
  const stateText = t(`schedule.${shift.state}`);
  const compactTimes = [shift.startTime, shift.endTime].map(formatCompactTime);

  const [firstLine, secondLine] = isWide
    ? [compactTimes.join(' – '), joinDetails([isDraft && stateText, shift.label])]
    : compactTimes;

  return (
    <GridCell
      label={[fullName, formatDate(shift.date), formatShiftTimes(shift), stateText].join(', ')}
      onPress={onPress}
      style={isDraft ? styles.draft : styles.published}
    >
      <GridCellText tone={tone} style={styles.firstLine}>
        {firstLine}
      </GridCellText>
      {secondLine ? <GridCellText tone={tone}>{secondLine}</GridCellText> : null}
    </GridCell>
  );
}

const styles = StyleSheet.create({
  published: { backgroundColor: colors.accentFill },
  draft: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSubtle },
  firstLine: { fontWeight: '600' },
});
