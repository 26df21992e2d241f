import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { HoursLabels } from '../../../components/HoursLabels';
import { ListItem } from '../../../components/ListItem';
import { describeMemberItem, formatEfficiency } from './reportFigures';

export function ReportListItem({ report, item }) {
  return report.type === 'efficiency' ? (
    <WeekdayListItem item={item} />
  ) : (
    <MemberListItem report={report} item={item} />
  );
}

function WeekdayListItem({ item }) {
  const { t } = useTranslation();
  const { weekday, efficiencyPct } = item;

  return (
    <ListItem
      title={t(`weekdays.${weekday}`)}
      description={t(efficiencyPct === null ? 'reports.noCountedShifts' : 'reports.quotient', item)}
      right={<AppText variant="strong">{formatEfficiency(t, efficiencyPct)}</AppText>}
    />
  );
}

function MemberListItem({ report: { type, range }, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberId, fullName, latestDate, unreviewedHours = 0 } = item;
  const { value, description } = describeMemberItem(t, type, item);
  const overtimeHours = type === 'hours' ? item.overtimeHours : 0;

  return (
    <ListItem
      title={fullName}
      description={description}
      right={<AppText variant="strong">{value}</AppText>}
      onPress={() => navigation.navigate('Timesheet', { memberId, date: latestDate ?? range.from })}
    >
      <HoursLabels totals={{ overtimeHours, unreviewedHours }} />
    </ListItem>
  );
}
