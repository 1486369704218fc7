import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectStatusBadge } from '@/components/shared/Badge';
import { Card, Divider } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { PartnerSummary } from '@/repositories/people';
import { layout } from '@/theme/layout';
import { colors, spacing } from '@/theme/theme';

import { Avatar } from './Avatar';

const MAX_PREVIEW_COUNT = 3;

/** A partner company in the tablet's grid, with its first people and projects. */
export function PartnerCard({ partner, onPress }: { partner: PartnerSummary; onPress(): void }) {
  const { t } = useTranslation();
  const { company, users, projects } = partner;
  return (
    <Touchable onPress={onPress} style={styles.grow}>
      <Card isList style={styles.grow}>
        <ListRow
          icon="truck"
          title={company.name}
          trailing={<Icon name="chevron-right" size={18} color={colors.textSecondary} />}
        />
        <Preview
          title={t('people.partners.userCount', { count: users.length })}
          emptyText={t('people.partners.noUsersMessage')}
        >
          {users.map((user) => (
            <View key={user.id} style={styles.row}>
              <Avatar user={user} />
              <View style={layout.fill}>
                <Text numberOfLines={1}>{user.displayName}</Text>
                <Text variant="caption" numberOfLines={1}>
                  {user.email}
                </Text>
              </View>
            </View>
          ))}
        </Preview>
        <Preview
          title={t('people.partners.projectCount', { count: projects.length })}
          emptyText={t('people.partners.noProjectsMessage')}
        >
          {projects.map((project) => (
            <View key={project.id} style={styles.row}>
              <Text numberOfLines={2} style={layout.fill}>
                {project.name}
              </Text>
              <ProjectStatusBadge status={project.status} />
            </View>
          ))}
        </Preview>
      </Card>
    </Touchable>
  );
}

interface PreviewProps {
  title: string;
  emptyText: string;
  children: ReactNode[];
}

function Preview({ title, emptyText, children }: PreviewProps) {
  const { t } = useTranslation();
  const hiddenCount = children.length - MAX_PREVIEW_COUNT;
  return (
    <>
      <Divider />
      <View style={styles.preview}>
        <Text variant="label">{title}</Text>
        {children.length === 0 && <Text color={colors.textSecondary}>{emptyText}</Text>}
        {children.slice(0, MAX_PREVIEW_COUNT)}
        {hiddenCount > 0 && (
          <Text variant="caption">{t('people.partners.more', { hiddenCount })}</Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  preview: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
