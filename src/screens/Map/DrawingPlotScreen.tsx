import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { isProjectReadOnly } from '@/domain/permissions';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';
import { listDrawings } from '@/repositories/drawings';

import { CanvasWithPanel } from './components/CanvasWithPanel';
import { DrawingPicker } from './components/DrawingPicker';
import { LegendPanel } from './components/LegendPanel';
import { NoDrawings } from './components/NoDrawings';
import { PlotCanvas } from './components/PlotCanvas';
import { PlotLegend } from './components/PlotLegend';
import { usePlotSession, type PlotSessionOptions } from './hooks/usePlotSession';

export function DrawingPlotScreen({ route }: ScreenProps<'DrawingPlot'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useRecord('project', projectId);
  const [firstDrawing, ...otherDrawings] = useLiveQuery(
    ['drawing'],
    (database) => listDrawings(database, projectId),
    [projectId],
  );

  if (!project) return <UnavailableScreen />;
  const isReadOnly = isProjectReadOnly(project);
  if (!firstDrawing) {
    return (
      <Screen title={t('map.plot.title')} subtitle={project.name}>
        <NoDrawings projectId={projectId} isReadOnly={isReadOnly} />
      </Screen>
    );
  }
  return (
    <DrawingPlot
      {...route.params}
      drawings={[firstDrawing, ...otherDrawings]}
      isReadOnly={isReadOnly}
    />
  );
}

function DrawingPlot({ isReadOnly, ...options }: PlotSessionOptions & { isReadOnly: boolean }) {
  const { t } = useTranslation();
  const session = usePlotSession(options);
  const { currentPart } = session;

  function getTitle(): string {
    if (isReadOnly) return t('map.title');
    if (!currentPart) return t('map.plot.title');
    return t('map.plot.partTitle', { partNumber: currentPart.partNumber });
  }

  function getHint(): string {
    if (isReadOnly) return t('map.readOnly');
    if (!currentPart) return t('map.plot.chooseHint');
    return t(session.isCurrentPartPlotted ? 'map.plot.plottedHint' : 'map.plot.tapHint');
  }

  return (
    <Screen
      title={getTitle()}
      subtitle={getHint()}
      actions={
        <DrawingPicker
          drawings={options.drawings}
          plots={session.plots}
          value={session.drawing}
          onChange={session.selectDrawing}
        />
      }
    >
      <CanvasWithPanel
        tabletSide="right"
        panel={
          <LegendPanel>
            <PlotLegend
              partsByFilter={session.partsByFilter}
              currentPartId={currentPart?.id}
              onSelect={session.selectPart}
            />
          </LegendPanel>
        }
      >
        <PlotCanvas session={session} isReadOnly={isReadOnly} />
      </CanvasWithPanel>
    </Screen>
  );
}
