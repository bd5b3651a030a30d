import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';

import { applyProjectChange } from '../../../api/changes';
import type { Schemas } from '../../../api/types';
import { ModalSheet, PressableButton, SegmentedControl, triggerHaptic } from '../../../ui';
import { FormTextField } from '../../forms/FormTextField';
import type { OutputParent } from './outputQueries';
import { UploadActions, UploadPanel } from './UploadPanel';
import { useLinkForm } from './useLinkForm';
import { useOutputUpload } from './useOutputUpload';

const KIND_OPTIONS = [
  { value: 'link', label: 'Link', icon: Link },
  { value: 'file', label: 'File', icon: FileText },
] as const;

export function AddOutputSheet({ parent, onClose }: { parent: OutputParent; onClose(): void }) {
  const [kind, setKind] = useState<'link' | 'file'>('link');
  const linkForm = useLinkForm(parent, finishAdding);
  const upload = useOutputUpload(parent, finishAdding);

  function finishAdding(change: Schemas['ProjectChange']) {
    applyProjectChange(change);
    triggerHaptic('submitAction');
    onClose();
  }

  return (
    <ModalSheet
      visible
      title="Add an output"
      isDirty={linkForm.isDirty || !!upload.file}
      onClose={onClose}
      footer={
        kind === 'link' ? (
          <PressableButton
            label="Add link"
            busy={linkForm.isSaving}
            onPress={linkForm.submitForm}
          />
        ) : (
          <UploadActions upload={upload} />
        )
      }
    >
      {!upload.isUploading && (
        <SegmentedControl
          accessibilityLabel="Kind of output"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      )}
      {kind === 'link' ? (
        <>
          <FormTextField
            control={linkForm.control}
            name="url"
            label="Web address"
            placeholder="example.com/report"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={linkForm.submitForm}
          />
          <FormTextField
            control={linkForm.control}
            name="name"
            label="Label (optional)"
            returnKeyType="done"
            onSubmitEditing={linkForm.submitForm}
          />
        </>
      ) : (
        <UploadPanel upload={upload} />
      )}
    </ModalSheet>
  );
}
