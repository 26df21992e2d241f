import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';

export function IssueList({ issues, header, footer }) {
  const { t } = useTranslation();

  return (
    <QueryList
      query={{ data: { items: issues } }}
      getKey={({ row, column, rule }) => `${row} ${column} ${rule}`}
      renderItem={({ item }) => <IssueItem issue={item} />}
      header={
        <>
          {header}
          <Callout
            tone="danger"
            icon="alert-circle"
            title={t('staffFiles.issueCount', { count: issues.length })}
            text={t('staffFiles.issueHint')}
          />
        </>
      }
      footer={footer}
    />
  );
}

function IssueItem({ issue }) {
  const { t } = useTranslation();
  const { row, column, value, rule, limit, firstRow } = issue;

  return (
    <ListItem
      title={t('staffFiles.cell', { row, column })}
      description={value && t('staffFiles.quoted', { value })}
    >
      <AppText variant="detail" tone="danger">
        {t([`staffFiles.rules.${rule}`, `validation.${rule}`], { limit, firstRow })}
      </AppText>
    </ListItem>
  );
}
