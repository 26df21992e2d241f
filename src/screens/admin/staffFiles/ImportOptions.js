import { DATE_ORDERS } from '@hourwell/domain/staffFiles/schemas';
import { useTranslation } from 'react-i18next';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormSelect } from '../../../components/form/FormSelect';
import { ListSection } from '../../../components/ListSection';
import { OptionItem } from '../../../components/OptionItem';
import { useViewer } from '../../../queries/viewer';

/** Asks only the questions that the file raises, and keeps an answered one editable. */
export function ImportOptions({ form, values, plan, error }) {
  const { t } = useTranslation();
  const { today } = useViewer();
  const hasBalances = plan?.columns.some(column => column.field === 'balance');
  const dateOrders = DATE_ORDERS.map(value => ({
    value,
    label: t(`staffFiles.dateOrder.${value}`),
    description: t(`staffFiles.dateOrder.${value}Example`),
  }));

  return (
    <>
      {error?.code === 'ambiguous_dates' ? (
        <ListSection title={t('staffFiles.dateOrder.question')}>
          {dateOrders.map(({ value, label, description }) => (
            <OptionItem
              key={value}
              title={label}
              description={description}
              isSelected={false}
              onPress={() => form.setValue('dateOrder', value)}
            />
          ))}
        </ListSection>
      ) : null}
      {values.dateOrder ? (
        <FormSelect
          form={form}
          name="dateOrder"
          label={t('staffFiles.dateOrder.label')}
          options={dateOrders}
        />
      ) : null}
      {hasBalances || values.effectiveDate !== today ? (
        <FormDateTimeInput
          form={form}
          name="effectiveDate"
          label={t('staffFiles.effectiveDate')}
          hint={t('staffFiles.effectiveDateHint')}
        />
      ) : null}
    </>
  );
}
