import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileImage } from '@/components/files/FileImage';
import { Text } from '@/components/shared/Text';
import type { FieldValues, RecordSubject } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';
import { radius, sizes, spacing } from '@/theme/theme';

import { formatRecordContext, formatRecordTitle } from '../recordLabels';

interface RecordHeadingProps {
  entity: EntityName;
  subject: RecordSubject;
  /** Supplies the thumbnail of a photo or a drawing. */
  values: FieldValues;
}

export function RecordHeading({ entity, subject, values }: RecordHeadingProps) {
  const { t } = useTranslation();
  const { thumbnailFileKey: fileKey, projectId } = values;
  const context = formatRecordContext(t, entity, subject);
  return (
    <View style={styles.row}>
      {typeof fileKey === 'string' && typeof projectId === 'string' && (
        <FileImage file={{ fileKey, projectId }} style={styles.thumbnail} />
      )}
      <View style={styles.text}>
        <Text variant="heading" role="heading">
          {formatRecordTitle(t, entity, subject)}
        </Text>
        {context !== '' && <Text variant="caption">{context}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radius.tile },
  text: { flex: 1 },
});
