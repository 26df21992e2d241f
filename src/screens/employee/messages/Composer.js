import { MAX_MESSAGE_LENGTH } from '@hourwell/domain/limits';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { IconAction } from '../../../components/IconAction';
import { PageFooter } from '../../../components/PageFooter';
import { useUnsavedInputGuard } from '../../../hooks/useUnsavedInputGuard';
import { getErrorText } from '../../../i18n/errorText';
import { useSendReply } from '../../../queries/messages';
import { colors, radii, sizes, spacing, typography } from '../../../theme/tokens';

/** Adds a message to a thread. The draft stays until the server has accepted it. */
export function Composer({ threadId, label, onSent }) {
  const { t } = useTranslation();
  const sendReply = useSendReply(threadId);
  const [draft, setDraft] = useState('');
  // Unlike `isPending`, the ref stops a second tap that arrives before the next render.
  const isSendingRef = useRef(false);
  const hasDraft = draft.trim() !== '';
  useUnsavedInputGuard(hasDraft);

  function sendDraft() {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    sendReply.mutate(
      { body: draft },
      {
        onSuccess() {
          // Keeps what was typed while the request was in flight.
          setDraft(text => (text.startsWith(draft) ? text.slice(draft.length) : text));
          onSent();
        },
        onSettled() {
          isSendingRef.current = false;
        },
      },
    );
  }

  return (
    <PageFooter>
      {sendReply.error ? (
        <Callout tone="danger" icon="alert-circle" text={getErrorText(sendReply.error)} />
      ) : null}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSubtle}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconAction
          icon="send"
          label={t('messages.send')}
          color={colors.accent}
          disabled={!hasDraft || sendReply.isPending}
          onPress={sendDraft}
        />
      </View>
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 128,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
