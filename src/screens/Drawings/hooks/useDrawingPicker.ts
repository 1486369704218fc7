import { useAction } from '@/hooks/useAction';
import type { PickedFile } from '@/platform/media';
import { useServices } from '@/platform/ServicesContext';

import { PDF_MIME } from '../import/stageFiles';

/** Returns a function that opens a picker and calls `onPick` unless the user cancels. */
export function useDrawingPicker(
  onPick: (files: PickedFile[]) => void,
): (source: 'files' | 'library') => Promise<void> {
  const { pickers } = useServices();
  return useAction('drawing.pick', async (source: 'files' | 'library') => {
    const files = await (source === 'files'
      ? pickers.pickDocuments({ mimeTypes: [PDF_MIME, 'image/*'], allowsMultiple: true })
      : pickers.pickImages({ allowsMultiple: true }));
    if (files.length > 0) onPick(files);
  }).run;
}
