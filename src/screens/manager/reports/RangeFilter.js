import { formatReportRange, listRangePresets } from '@hourwell/domain/reports/ranges';
import { dateRangeQuerySchema } from '@hourwell/domain/schemas';
import { listFieldIssues } from '@hourwell/domain/validation';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { ListSection } from '../../../components/ListSection';
import { ModalSheet } from '../../../components/ModalSheet';
import { OptionItem } from '../../../components/OptionItem';
import { SelectButton } from '../../../components/SelectButton';
import { getIssueText } from '../../../i18n/errorText';
import { useViewer } from '../../../queries/viewer';

export function RangeFilter({ range, onChange }) {
  const { t } = useTranslation();
  const { org, today } = useViewer();
  const [isOpen, setIsOpen] = useState(false);

  function selectRange(newRange) {
    setIsOpen(false);
    onChange(newRange);
  }

  return (
    <>
      <SelectButton
        label={t('reports.dates')}
        text={formatReportRange(range)}
        icon="calendar"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ModalSheet title={t('reports.dates')} onClose={() => setIsOpen(false)}>
          <ListSection>
            {listRangePresets(today, org.weekStart).map(preset => (
              <OptionItem
                key={preset.name}
                title={t(`reports.presets.${preset.name}`)}
                isSelected={preset.range.from === range.from && preset.range.to === range.to}
                onPress={() => selectRange(preset.range)}
              />
            ))}
          </ListSection>
          <CustomRangeForm range={range} onSubmit={selectRange} />
        </ModalSheet>
      ) : null}
    </>
  );
}

function CustomRangeForm({ range, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: range });
  const inputProps = { form, onChange: () => form.clearErrors() };

  function submitRange() {
    const { data, error } = dateRangeQuerySchema.safeParse(form.getValues());
    if (error) {
      const [issue] = listFieldIssues(error);
      form.setError(issue.field, { message: getIssueText(issue) });
    } else {
      onSubmit(data);
    }
  }

  return (
    <>
      <FieldRow>
        <FormDateTimeInput {...inputProps} name="from" label={t('reports.from')} />
        <FormDateTimeInput {...inputProps} name="to" label={t('reports.to')} />
      </FieldRow>
      <ActionButton label={t('reports.applyDates')} onPress={submitRange} />
    </>
  );
}
