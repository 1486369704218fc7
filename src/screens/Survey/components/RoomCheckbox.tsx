import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/shared/ListRow';
import { Touchable } from '@/components/shared/Touchable';
import type { PartSummary } from '@/domain/findings';
import type { RoomGroup } from '@/domain/rooms';
import { formatPartRoom } from '@/i18n/partLabels';
import { sizes } from '@/theme/theme';

import type { Selection } from '../hooks/useSelection';

export function RoomCheckbox({
  room,
  selection,
}: {
  room: RoomGroup<PartSummary>;
  selection: Selection;
}) {
  const { t } = useTranslation();
  const isChecked = room.parts.every(selection.includes);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('survey.selection.selectRoom', { room: formatPartRoom(room) })}
      onPress={() => selection.toggle(room.parts)}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
