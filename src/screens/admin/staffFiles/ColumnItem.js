import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';

export function ColumnItem({ column: { header, field, leaveTypeName, unit } }) {
  const { t } = useTranslation();

  if (!field) {
    const label = <StatusLabel tone="warning" label={t('staffFiles.ignored')} />;
    return <ListItem title={header} right={label} />;
  }
  const meaning =
    field === 'balance'
      ? t(`staffFiles.balanceColumn.${unit}`, { leaveTypeName })
      : t(`staffFiles.fields.${field}`);
  return <ListItem title={header} value={meaning} />;
}
