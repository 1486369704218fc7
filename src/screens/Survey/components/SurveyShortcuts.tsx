import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { PartSummary } from '@/domain/findings';
import { hasOpenItem, SURVEY_FILTERS } from '@/domain/partFilters';
import { useFontScale } from '@/hooks/useFontScale';
import { colors, radius, sizes, spacing } from '@/theme/theme';

/** Above this text size, the two labels need the width of the icons. */
const MAX_FONT_SCALE_WITH_ICON = 1.15;

/** The ways into the Samples view and the list of open items, each with its count. */
export function SurveyShortcuts({ projectId, parts }: { projectId: string; parts: PartSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = parts.filter(SURVEY_FILTERS.pendingAnalysis).length;
  const openCount = parts.filter(hasOpenItem).length;
  return (
    <View style={styles.row}>
      <Shortcut
        icon="package"
        title={t('samples.title')}
        detail={
          pendingCount > 0
            ? t('samples.waitingCount', { count: pendingCount })
            : t('samples.noneWaiting')
        }
        onPress={() => navigation.navigate('Samples', { projectId })}
      />
      <Shortcut
        icon="check-circle"
        title={t('survey.openItems.shortcut')}
        detail={
          openCount > 0
            ? t('survey.openItems.openCount', { count: openCount })
            : t('survey.openItems.nothingOpen')
        }
        onPress={() => navigation.navigate('OpenItems', { projectId })}
      />
    </View>
  );
}

interface ShortcutProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

function Shortcut({ icon, title, detail, onPress }: ShortcutProps) {
  const hasIcon = useFontScale() <= MAX_FONT_SCALE_WITH_ICON;
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.shortcut}>
      {hasIcon && <Icon name={icon} size={18} color={colors.accent} />}
      <View style={styles.text}>
        <Text variant="label" color={colors.text}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceTranslucent,
  },
  text: { flex: 1 },
});
