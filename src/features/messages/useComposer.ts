import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode, isRetryableError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { formatNumber } from '../../lib/format';
import { triggerHaptic } from '../../ui';
import { discardDraft, type Draft, removeSentText, saveDraft, useDraft } from './draftStore';
import { applyTextEdit, EMPTY_TEXT, type MentionText } from './mentionText';

/** Far above any message's limit. It only keeps a huge paste out of the device's storage. */
const MAX_DRAFT_LENGTH = 20_000;

interface ComposerOptions {
  draftKey: string;
  /** Begins the length error, as in "Comments". */
  pluralName: string;
  maxLength: number;
  sendDraft(draft: Draft): Promise<unknown>;
  /** Returns the text that the server has for a message id, if any. */
  findPostedText(id: string): string | undefined;
}

function describeFailure(error: Error): string {
  if (hasErrorCode(error, 'offline')) return 'You’re offline. Your text is still here.';
  return isRetryableError(error)
    ? 'Couldn’t post. Your text is still here.'
    : getErrorMessage(error);
}

/** Connects a saved draft to a `MessageInput`. The draft stays until the server has its text. */
export function useComposer(options: ComposerOptions) {
  const { draftKey, pluralName, maxLength, sendDraft, findPostedText } = options;
  const draft = useDraft(draftKey);
  const content = draft ?? EMPTY_TEXT;
  const send = useMutation({
    mutationFn: sendDraft,
    onSuccess: (_result, sent) => removeSentText(draftKey, sent),
    onError: () => triggerHaptic('operationFailed'),
    meta: { handlesErrors: true },
  });

  // A request can arrive although its response is lost.
  const isPosted = !!draft && findPostedText(draft.id) === draft.text.trim();
  useEffect(() => {
    if (isPosted) discardDraft(draftKey);
  }, [draftKey, isPosted]);

  // The server counts code points, not UTF-16 units.
  const excessLength = [...content.text.trim()].length - maxLength;

  function getError(): string | undefined {
    if (excessLength > 0) {
      return `${pluralName} can be up to ${formatNumber(maxLength)} characters. Remove ${formatNumber(excessLength)}.`;
    }
    return draft && send.error ? describeFailure(send.error) : undefined;
  }

  function setContent(nextContent: MentionText) {
    if (send.isError) send.reset();
    saveDraft(draftKey, nextContent);
  }

  return {
    content,
    setContent,
    inputProps: {
      value: content.text,
      maxLength: MAX_DRAFT_LENGTH,
      busy: send.isPending,
      error: getError(),
      onChangeText: (text: string) => setContent(applyTextEdit(content, text)),
      onSend() {
        if (draft && excessLength <= 0) send.mutate(draft);
      },
    },
  };
}
