import type { FilePicker, PickedFile } from '../../services/files';
import { showSnackbar } from '../../ui';

/** Returns null on cancel, and after telling the user that the chosen file cannot be read. */
export async function pickFile(picker: FilePicker, mimeType?: string): Promise<PickedFile | null> {
  try {
    return await picker.pickFile(mimeType);
  } catch {
    showSnackbar({ message: 'Couldn’t open this file. Choose it again.', tone: 'error' });
    return null;
  }
}
