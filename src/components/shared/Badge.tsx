import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Judgement, Level, ProjectStatus } from '@/domain/entities';
import {
  JUDGEMENT_APPEARANCE,
  LEVEL_APPEARANCE,
  PROJECT_STATUS_APPEARANCE,
} from '@/theme/appearance';
import { radius, spacing, tones, type Tone } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function JudgementBadge({ judgement }: { judgement: Judgement }) {
  const { t } = useTranslation();
  const { tone, icon } = JUDGEMENT_APPEARANCE[judgement];
  return <Badge label={t(`judgementShort.${judgement}`)} tone={tone} icon={icon} />;
}

export function ProjectStatusBadge({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`projectStatus.${status}`)} tone={PROJECT_STATUS_APPEARANCE[status].tone} />
  );
}

export function LevelBadge({ level }: { level: Level }) {
  const { t } = useTranslation();
  const { color, textColor } = LEVEL_APPEARANCE[level];
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Text variant="badge" color={textColor}>
        {t('level.short', { level })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
