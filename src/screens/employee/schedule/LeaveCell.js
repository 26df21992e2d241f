import { formatDate } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeatherIcon } from '../../../components/FeatherIcon';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { toneColors } from '../../../theme/tokens';
import { GridCell, GridCellText } from './GridCell';
import { joinDetails, useScheduleText } from './useScheduleText';

const APPEARANCE_BY_STATE = {
  approved: { icon: 'sun', tone: 'info' },
  pending: { icon: 'help-circle', tone: 'warning' },
};

export function LeaveCell({ leave, fullName, onPress }) {
  const { t } = useTranslation();
  const { describeLeave } = useScheduleText();
  const isWide = useIsWideWindow();
  const { icon, tone } = APPEARANCE_BY_STATE[leave.state];
  const stateText = t(`requestStates.${leave.state}`);

  return (
    <GridCell
      label={[fullName, formatDate(leave.date), describeLeave(leave), stateText].join(', ')}
      onPress={onPress}
      style={{ backgroundColor: toneColors[tone].fill }}
    >
      <View style={styles.symbols}>
        <FeatherIcon name={icon} size={14} color={toneColors[tone].text} />
        {leave.days < 1 ? (
          <GridCellText tone={tone}>{t('schedule.leave.halfSymbol')}</GridCellText>
        ) : null}
      </View>
      <GridCellText tone={tone}>
        {isWide
          ? joinDetails([leave.state === 'pending' && stateText, leave.leaveTypeName])
          : t(`schedule.leave.${leave.state}`)}
      </GridCellText>
    </GridCell>
  );
}

const styles = StyleSheet.create({
  symbols: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
