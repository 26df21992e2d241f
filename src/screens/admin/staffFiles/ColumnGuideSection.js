import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';
import { useLeaveTypes } from '../../../queries/leave';

const OPTIONAL_GROUPS = ['job', 'workingTime', 'pay'];

export function ColumnGuideSection() {
  const { t } = useTranslation();

  return (
    <ListSection title={t('staffFiles.guide.title')} note={t('staffFiles.guide.note')}>
      <GroupItem group="required" />
      <BalancesItem />
      {OPTIONAL_GROUPS.map(group => (
        <GroupItem key={group} group={group} />
      ))}
    </ListSection>
  );
}

function GroupItem({ group }) {
  const { t } = useTranslation();
  return (
    <ListItem
      title={t(`staffFiles.guide.${group}`)}
      description={t(`staffFiles.guide.${group}Columns`)}
    />
  );
}

function BalancesItem() {
  const { t } = useTranslation();
  const leaveTypes = useLeaveTypes().data?.items;
  if (!leaveTypes) {
    return <GroupItem group="balances" />;
  }

  const title = t('staffFiles.guide.balances');
  const names = leaveTypes.filter(type => type.requiresBalance).map(type => type.name);
  return names.length === 0 ? (
    <MenuItem routeName="LeavePolicy" title={title} description={t('staffFiles.guide.noTypes')} />
  ) : (
    <ListItem
      title={title}
      description={t('staffFiles.guide.types', { names: names.join(', ') })}
    />
  );
}
