import { StyleSheet, View } from 'react-native';

import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import type { ProjectTabProps } from '@/navigation/ProjectTabs';
import { countOpenParts } from '@/repositories/reportData';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { CreateSection } from './components/CreateSection';
import { ExchangeSection } from './components/ExchangeSection';
import { OpenPartsNotice } from './components/OpenPartsNotice';
import { ResultSummary } from './components/ResultSummary';

export function ReportsTab({ project }: ProjectTabProps) {
  const isMember = isCompanyMember(useAccount().user);
  const isTablet = useIsTablet();
  const parts = usePartOutlines(project.id);
  const counts = useLiveQuery(
    ['part', 'plot'],
    (database) => countOpenParts(database, project.id),
    [project.id],
  );
  return (
    <ScrollColumn contentStyle={isTablet && layout.fullWidth}>
      {isMember && <OpenPartsNotice projectId={project.id} counts={counts} />}
      <View style={styles.sections}>
        {isTablet && parts.length > 0 && <ResultSummary parts={parts} />}
        {isMember && <CreateSection project={project} parts={parts} />}
        <ExchangeSection project={project} />
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
});
