import { formatFullDate } from '@hourwell/domain/format';
import { progressNoteSchema } from '@hourwell/domain/members/schemas';
import { hasMemberPermission } from '@hourwell/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAddProgressNote } from '../../../queries/members';
import { useViewer } from '../../../queries/viewer';
import { showToast } from '../../../utils/toast';

export function NotesTab({ memberQuery, header }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const member = memberQuery.data;
  const canAdd = hasMemberPermission(useViewer().member, 'team.manage', member);

  return (
    <>
      <QueryList
        query={{ ...memberQuery, data: { items: member.progressNotes } }}
        header={header}
        footer={
          canAdd ? (
            <ActionButton
              icon="plus"
              label={t('progressNotes.add')}
              onPress={() => setIsAdding(true)}
            />
          ) : null
        }
        empty={{
          icon: 'edit-3',
          title: t('progressNotes.empty'),
          text: t(canAdd ? 'progressNotes.emptyAuthorHint' : 'progressNotes.emptyReaderHint'),
        }}
        renderItem={({ item: note }) => (
          <ListItem title={note.authorName} description={formatFullDate(note.date)}>
            <AppText selectable>{note.text}</AppText>
          </ListItem>
        )}
      />
      {isAdding ? <NoteSheet member={member} onClose={() => setIsAdding(false)} /> : null}
    </>
  );
}

function NoteSheet({ member, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: progressNoteSchema,
    defaultValues: { text: '' },
    mutation: useAddProgressNote(member.id),
    onSuccess() {
      showToast(t('progressNotes.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('progressNotes.new')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormTextInput
        multiline
        form={form}
        name="text"
        label={t('progressNotes.text')}
        hint={t('progressNotes.textHint', { name: member.fullName })}
      />
    </FormSheet>
  );
}
