import { StyleSheet, View } from 'react-native';

import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsWide } from '@/hooks/useIsWide';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import type { ProjectTabProps } from '@/navigation/ProjectTabs';
import { countOpenParts } from '@/repositories/reportData';
import { spacing } from '@/theme/theme';

import { CreateSection } from './components/CreateSection';
import { ExchangeSection } from './components/ExchangeSection';
import { OpenPartsNotice } from './components/OpenPartsNotice';

export function ReportsTab({ project }: ProjectTabProps) {
  const { user } = useAccount();
  if (isCompanyMember(user)) return <MemberReports project={project} />;
  return (
    <ScrollColumn>
      <ExchangeSection project={project} />
    </ScrollColumn>
  );
}

function MemberReports({ project }: ProjectTabProps) {
  const isWide = useIsWide();
  const parts = usePartOutlines(project.id);
  const counts = useLiveQuery(
    ['part', 'plot'],
    (database) => countOpenParts(database, project.id),
    [project.id],
  );
  return (
    <ScrollColumn contentStyle={isWide && styles.fullWidth}>
      <OpenPartsNotice projectId={project.id} counts={counts} />
      <View style={isWide ? styles.panes : styles.stack}>
        <View style={isWide && styles.createPane}>
          <CreateSection project={project} parts={parts} />
        </View>
        <View style={isWide && styles.exchangePane}>
          <ExchangeSection project={project} />
        </View>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  fullWidth: { maxWidth: '100%' },
  stack: { gap: spacing.sm },
  panes: { flexDirection: 'row', gap: spacing.lg },
  createPane: { flex: 4 },
  exchangePane: { flex: 5 },
});
