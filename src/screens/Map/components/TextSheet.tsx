import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/form/TextField';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { requiredName } from '@/domain/fieldSchemas';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';

interface TextSheetProps {
  /** Empty for a new text. */
  initialText: string;
  onSubmit(text: string): void;
  onClose(): void;
}

export function TextSheet({ initialText, onSubmit, onClose }: TextSheetProps) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = requiredName.safeParse(text);
  const errorKey = isSubmitted ? result.error?.issues[0]?.message : undefined;

  function submitText(): void {
    setIsSubmitted(true);
    if (!result.success) return;
    onSubmit(result.data);
    onClose();
  }

  async function closeSheet(): Promise<void> {
    if (text === initialText || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(initialText ? 'map.editor.editText' : 'map.editor.addText')}
      onClose={closeSheet}
      footer={<Button label={t('action.done')} onPress={submitText} />}
    >
      <TextField
        label={t('map.editor.textField')}
        value={text}
        error={errorKey && t(errorKey as ParseKeys)}
        autoFocus
        enterKeyHint="done"
        onChange={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
