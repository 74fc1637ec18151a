import { FormDelete, FormPage, FormText, Panel } from '@components';
import { MAX_INQUIRY_TEXT, openingWords } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useSavedReplies } from '@hooks/inquiries/useSavedReplies';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import type { RouteProps } from '@navigation/types';
import { queuedReplySchema } from '@outbox/commands/savedReplies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Writes a new reply, or rewords the one that has this id. */
export function SavedReplyScreen({
  route,
  navigation,
}: RouteProps<'SavedReply'>): ReactNode {
  const { t } = useTranslation();
  const id = route.params.replyId;
  const replies = useSavedReplies().data;
  // As it was on opening, so that saving or deleting does not redraw the form as it leaves.
  const [saved] = useState(() => replies?.find(reply => reply.id === id));
  const refused = useRefusedPayload('saveReply');
  const saveReply = useCommand('saveReply');
  const deleteReply = useCommand('deleteReply');
  const close = useCloseForm();
  return (
    <FormPage
      title={t(
        saved ? 'inquiries.savedReplies.edit' : 'inquiries.savedReplies.new',
      )}
      schema={queuedReplySchema}
      initialValues={refused ?? saved ?? { id, text: '' }}
      onSubmit={reply => saveReply(reply, openingWords(reply.text)).then(close)}
    >
      <Panel>
        <FormText
          name="text"
          kind="paragraph"
          label={t('inquiries.savedReplies.text')}
          placeholder={t('inquiries.savedReplies.example')}
          maxLength={MAX_INQUIRY_TEXT}
        />
      </Panel>
      {saved && (
        <FormDelete
          label={t('inquiries.savedReplies.delete')}
          consequence={t('inquiries.savedReplies.deleteBody')}
          onDelete={() => deleteReply({ id }, openingWords(saved.text))}
          onDeleted={navigation.goBack}
        />
      )}
    </FormPage>
  );
}
