import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/shared/Button';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ProjectTabProps } from '@/navigation/ProjectTabs';
import { sizes, spacing } from '@/theme/theme';

import { CategoryResults } from './components/CategoryResults';
import { ExportStatus } from './components/ExportStatus';
import { FormSections } from './components/FormSections';
import { useGovernmentForm } from './hooks/useGovernmentForm';

export function GovernmentTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const form = useGovernmentForm(project);
  const status = <ExportStatus form={form} />;
  const categories = <CategoryResults parts={form.parts} />;

  return (
    <View style={styles.panes}>
      <View style={styles.formPane}>
        <ScrollColumn scroller={form.scroller}>
          {!isTablet && status}
          <FormSections form={form} />
          {!isTablet && categories}
        </ScrollColumn>
        <View style={[styles.actions, isTablet && { marginBottom: bottom }]}>
          {form.canSave && (
            <Button
              variant="secondary"
              label={t('action.save')}
              onPress={form.save}
              style={styles.save}
            />
          )}
          <Button
            icon="share"
            label={t('government.export')}
            onPress={form.exportCsv}
            style={styles.export}
          />
        </View>
      </View>
      {isTablet && (
        <View style={styles.sidePane}>
          <ScrollColumn contentStyle={styles.sideContent}>
            {status}
            {categories}
          </ScrollColumn>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: { flex: 3 },
  sidePane: { flex: 2 },
  sideContent: { paddingLeft: spacing.xs },
  actions: {
    width: '100%',
    maxWidth: sizes.formColumn,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  save: { flex: 2 },
  export: { flex: 3 },
});
