import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasInvalidField } from '../../../api/apiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { createId } from '../../../api/ids';
import type { Schemas } from '../../../api/types';
import { addLinkOutput, type OutputParent } from './outputQueries';

const INVALID_URL_MESSAGE = 'Enter a web address, such as example.com/report.';
const limits = fieldLimits.LinkCreation;

// The server decides what counts as a web address.
const linkSchema = z.object({
  url: z
    .string()
    .trim()
    .min(limits.url.minLength, INVALID_URL_MESSAGE)
    .max(limits.url.maxLength, 'This address is too long.'),
  name: z
    .string()
    .trim()
    .max(limits.name.maxLength, `Keep the label to ${limits.name.maxLength} characters.`),
});

export function useLinkForm(
  parent: OutputParent,
  onAdded: (change: Schemas['ProjectChange']) => void,
) {
  const [id] = useState(createId);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: { url: '', name: '' },
  });
  const request = useMutation({
    mutationFn: (link: z.infer<typeof linkSchema>) => addLinkOutput(parent, { id, ...link }),
    meta: { handlesErrors: true },
    onSuccess: onAdded,
    onError(error) {
      const message = hasInvalidField(error, 'url') ? INVALID_URL_MESSAGE : getErrorMessage(error);
      setError('url', { message });
    },
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: request.isPending,
    submitForm: () => void handleSubmit((link) => request.mutate(link))(),
  };
}
