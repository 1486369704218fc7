import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { colors, radius, sizes, spacing } from '@/theme/theme';

import type { CameraSession } from '../hooks/useCameraSession';
import { BoardSheet } from './BoardSheet';

interface BoardControlsProps {
  session: CameraSession;
  sampleId: string | null;
  isStacked: boolean;
}

export function BoardControls({ session, sampleId, isStacked }: BoardControlsProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { isShown } = session.board;
  const isFromLibrary = session.draft.shot?.source === 'library';
  return (
    <View style={[styles.controls, isStacked && styles.stacked]}>
      <DarkChip
        role="switch"
        aria-checked={isShown}
        isLit={isShown}
        icon={isShown ? 'check' : 'slash'}
        label={t(isShown ? 'camera.board.on' : 'camera.board.off')}
        onPress={() => session.updateBoard({ isShown: !isShown })}
      />
      <DarkChip
        icon="edit-2"
        label={t(isFromLibrary ? 'camera.board.textAndDate' : 'camera.board.freeLine')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BoardSheet
          draft={session.draft}
          sampleId={sampleId}
          onClose={() => setIsEditing(false)}
          onEnterText={() => session.updateBoard({ isShown: true })}
        />
      )}
    </View>
  );
}

interface DarkChipProps extends TouchableProps {
  label: string;
  icon: IconName;
  isLit?: boolean;
}

function DarkChip({ label, icon, isLit, ...props }: DarkChipProps) {
  const color = isLit ? colors.text : colors.textInverse;
  return (
    <Touchable
      aria-label={label}
      hitSlop={spacing.xs}
      style={[styles.chip, isLit && styles.lit]}
      {...props}
    >
      <Icon name={icon} size={15} color={color} />
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  chip: {
    minHeight: sizes.touchTarget - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.darkControl,
  },
  lit: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
});
