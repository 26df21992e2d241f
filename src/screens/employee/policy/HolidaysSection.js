import { formatDate } from '@hourwell/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { IconAction } from '../../../components/IconAction';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SectionHeader } from '../../../components/SectionHeader';
import { YearStepper } from '../../../components/YearStepper';
import { useRemoveHoliday, useYearHolidays } from '../../../queries/holidays';
import { useViewer } from '../../../queries/viewer';
import { colors, spacing } from '../../../theme/tokens';
import { showErrorToast } from '../../../utils/toast';
import { HolidaySheet } from '../../admin/leave/HolidaySheet';

export function HolidaysSection({ canEdit }) {
  const { t } = useTranslation();
  const [year, setYear] = useState(useViewer().today.slice(0, 4));
  const holidaysQuery = useYearHolidays(year);
  const holidays = holidaysQuery.data?.items;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('leave.holidays.title')} />
      <YearStepper year={year} onChange={setYear} />
      <ListSection note={t('leave.holidays.note')}>
        {holidays ? null : <QueryPlaceholder query={holidaysQuery} />}
        {holidays?.length === 0 ? (
          <ListItem tone="neutral" title={t('leave.holidays.empty', { year })} />
        ) : null}
        {holidays?.map(holiday => (
          <ListItem
            key={holiday.id}
            title={holiday.name}
            description={formatDate(holiday.date)}
            right={canEdit ? <RemoveAction holiday={holiday} /> : null}
          />
        ))}
        {canEdit ? <AdditionItems onAdded={({ date }) => setYear(date.slice(0, 4))} /> : null}
      </ListSection>
    </View>
  );
}

function AdditionItems({ onAdded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListItem
        icon="globe"
        tone="accent"
        title={t('leave.holidays.addPublic')}
        onPress={() => navigation.navigate('PublicHolidays')}
      />
      <ListItem
        icon="plus"
        tone="accent"
        title={t('leave.holidays.addOne')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <HolidaySheet onAdded={onAdded} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}

function RemoveAction({ holiday: { id, name, date } }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const removal = useRemoveHoliday();

  async function removeHoliday() {
    const isConfirmed = await confirm({
      title: t('leave.removeTitle', { name }),
      text: t('leave.holidays.removeText', { date }),
      confirmLabel: t('leave.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(id, { onError: showErrorToast });
    }
  }

  return (
    <View style={styles.removeAction}>
      <IconAction
        icon="trash-2"
        color={colors.textSubtle}
        label={t('leave.holidays.remove', { name })}
        disabled={removal.isPending}
        onPress={removeHoliday}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  removeAction: { marginVertical: -spacing.xs, marginRight: -spacing.md },
});
