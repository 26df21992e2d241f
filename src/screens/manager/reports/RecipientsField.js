import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListSection } from '../../../components/ListSection';
import { OptionItem } from '../../../components/OptionItem';
import { QueryView } from '../../../components/QueryView';

/** Edits the form's `recipientIds`. `query` is the result of `useReportRecipients`. */
export function RecipientsField({ form, query }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'recipientIds' });

  return (
    <FieldFrame
      label={t('reports.recipients')}
      hint={t('reports.recipientsHint')}
      error={fieldState.error}
    >
      <QueryView query={query}>
        {({ items }) => (
          <RecipientList recipients={items} selectedIds={field.value} onChange={field.onChange} />
        )}
      </QueryView>
      {query.hasNextPage ? (
        <ActionButton
          variant="link"
          label={t('reports.moreRecipients')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      ) : null}
    </FieldFrame>
  );
}

function RecipientList({ recipients, selectedIds, onChange }) {
  const { t } = useTranslation();

  function toggleRecipient(id) {
    const otherIds = selectedIds.filter(selectedId => selectedId !== id);
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <ListSection>
      {recipients.map(({ id, fullName, role }) => (
        <OptionItem
          key={id}
          role="checkbox"
          title={fullName}
          description={t(`roles.${role}`)}
          left={<InitialsAvatar name={fullName} />}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleRecipient(id)}
        />
      ))}
    </ListSection>
  );
}
