import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FooterBar } from '@/components/shared/FooterBar';
import type { Project } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { layout } from '@/theme/layout';

import { ArchivedNotice } from './ArchivedNotice';

interface ProjectFooterBarProps {
  /** Undefined for a project that is not saved yet. */
  project: Project | undefined;
  children: ReactNode;
}

/** The buttons that write to `project`. A notice replaces them while it is archived. */
export function ProjectFooterBar({ project, children }: ProjectFooterBarProps) {
  return (
    <FooterBar>
      {project && isProjectReadOnly(project) ? (
        <View style={layout.fill}>
          <ArchivedNotice project={project} />
        </View>
      ) : (
        children
      )}
    </FooterBar>
  );
}
