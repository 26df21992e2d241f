import { APPROVAL_CATEGORIES } from '@hourwell/domain/approvals/schemas';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../../components/FilterTabs';
import { useApprovalCounts } from '../../../queries/approvals';

/** `filters` is `{ view, category? }`. */
export function ApprovalFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const counts = useApprovalCounts().data;
  const viewCounts = filters.view === 'pending' ? counts : undefined;

  return (
    <>
      <FilterTabs
        options={[
          { value: 'pending', label: t('approvals.pending.tab'), count: counts?.total },
          { value: 'history', label: t('approvals.history.tab') },
        ]}
        value={filters.view}
        onChange={view => onChange({ ...filters, view })}
      />
      <FilterTabs
        options={[
          { value: undefined, label: t('approvals.categories.all') },
          ...APPROVAL_CATEGORIES.map(category => ({
            value: category,
            label: t(`approvals.categories.${category}`),
            count: viewCounts?.[category],
          })),
        ]}
        value={filters.category}
        onChange={category => onChange({ ...filters, category })}
      />
    </>
  );
}
