import { formatPeriod } from '@hourwell/domain/payroll/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { usePayPeriods } from '../../../queries/payroll';
import { useHasPermission } from '../../../queries/viewer';
import { hasDisplayableData } from '../../../utils/queryState';
import { NewPeriodSheet } from './NewPeriodSheet';
import { PeriodStateLabel } from './PeriodStateLabel';

export function PayrollScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useHasPermission('org.manage');
  const periodsQuery = usePayPeriods();
  const [isCreating, setIsCreating] = useState(false);
  const openPeriod = ({ id }) => navigation.navigate('PayPeriod', { id });

  return (
    <>
      <QueryList
        query={periodsQuery}
        empty={{
          icon: 'credit-card',
          title: t('payroll.noPeriods'),
          text: t(isAdmin ? 'payroll.noPeriodsAdminHint' : 'payroll.noPeriodsHint'),
        }}
        renderItem={({ item }) => (
          <ListItem title={formatPeriod(item)} onPress={() => openPeriod(item)}>
            <PeriodStateLabel state={item.state} />
          </ListItem>
        )}
        footer={
          isAdmin && hasDisplayableData(periodsQuery) ? (
            <ActionButton
              icon="plus"
              label={t('payroll.newPeriod')}
              onPress={() => setIsCreating(true)}
            />
          ) : null
        }
      />
      {isCreating ? (
        <NewPeriodSheet
          latestPeriod={periodsQuery.data.items[0]}
          onCreated={openPeriod}
          onClose={() => setIsCreating(false)}
        />
      ) : null}
    </>
  );
}
