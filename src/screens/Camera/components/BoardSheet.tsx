import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { DateField } from '@/components/shared/form/DateField';
import { TextField } from '@/components/shared/form/TextField';
import { IconButton } from '@/components/shared/IconButton';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { MAX_FREE_LINE_LENGTH } from '@/domain/board';
import { toCalendarDate } from '@/domain/calendarDate';
import { nameText } from '@/domain/fieldSchemas';
import { spacing } from '@/theme/theme';

import type { PhotoDraft } from '../hooks/usePhotoDraft';

const VIEW_PHRASES = ['overview', 'closeUp'] as const;
const SAMPLING_PHRASES = ['beforeSampling', 'duringSampling', 'afterSampling'] as const;

interface BoardSheetProps {
  draft: PhotoDraft;
  sampleId: string | null;
  onEnterText(): void;
  onClose(): void;
}

/** Edits the free line, and the date of a library photo. Closing it keeps the text. */
export function BoardSheet({ draft, sampleId, onEnterText, onClose }: BoardSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(draft.freeLine);
  const { shot } = draft;
  const phrases = [
    ...VIEW_PHRASES.map((key) => t(`camera.board.phrase.${key}`)),
    ...SAMPLING_PHRASES.map((key) => t(`camera.board.phrase.${key}`)).map((phrase) =>
      sampleId ? t('camera.board.phraseWithSample', { phrase, sampleId }) : phrase,
    ),
  ];

  function applyText(value: string): void {
    const freeLine = nameText.parse(value.slice(0, MAX_FREE_LINE_LENGTH));
    draft.updateDraft({ freeLine });
    if (freeLine) onEnterText();
    onClose();
  }

  return (
    <Sheet
      title={t('camera.board.editTitle')}
      onClose={() => applyText(text)}
      footer={<Button label={t('action.done')} onPress={() => applyText(text)} />}
    >
      {shot?.source === 'library' && (
        <DateField
          label={t('camera.board.dateTaken')}
          value={toCalendarDate(new Date(shot.takenAt))}
          onChange={(date) =>
            date && draft.updateDraft({ shot: { ...shot, takenAt: parseISO(date).toISOString() } })
          }
        />
      )}
      <TextField
        label={t('camera.board.freeLine')}
        hint={t('camera.board.freeLineHint')}
        value={text}
        maxLength={MAX_FREE_LINE_LENGTH}
        enterKeyHint="done"
        onChange={setText}
        onSubmitEditing={() => applyText(text)}
        accessory={
          text !== '' && (
            <IconButton
              variant="plain"
              icon="x"
              label={t('action.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
      <View style={styles.phrases}>
        {phrases.map((phrase) => (
          <Chip key={phrase} isOnSurface label={phrase} onPress={() => applyText(phrase)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
