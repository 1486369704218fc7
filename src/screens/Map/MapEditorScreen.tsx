import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { IconBar } from '@/components/shared/IconBar';
import { Screen } from '@/components/shared/Screen';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { SHAPE_KINDS, type Drawing } from '@/domain/entities';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';

import { CanvasWithPanel } from './components/CanvasWithPanel';
import { EditorCanvas } from './components/EditorCanvas';
import { HistoryButtons } from './components/HistoryButtons';
import { useMapEditor, type Tool } from './hooks/useMapEditor';

const TOOLS: Tool[] = ['select', ...SHAPE_KINDS];

const TOOL_ICONS: Record<Tool, IconName> = {
  select: 'mouse-pointer',
  line: 'minus',
  rect: 'square',
  polygon: 'hexagon',
  arrow: 'arrow-up-right',
  text: 'type',
  impact: 'alert-triangle',
};

export function MapEditorScreen({ route }: ScreenProps<'MapEditor'>) {
  const { drawingId, partId } = route.params;
  const drawing = useLastDefined(useRecord('drawing', drawingId));
  const project = useRecord('project', drawing?.projectId);
  if (!drawing || !project) return <UnavailableScreen />;
  return <Editor key={drawing.id} drawing={drawing} projectName={project.name} partId={partId} />;
}

interface EditorProps {
  drawing: Drawing;
  projectName: string;
  partId: string | undefined;
}

function Editor({ drawing, projectName, partId }: EditorProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const editor = useMapEditor(drawing, partId);
  const tools = TOOLS.map((tool) => ({
    value: tool,
    label: t(`map.editor.tool.${tool}`),
    icon: TOOL_ICONS[tool],
  }));

  return (
    <Screen
      title={t('map.title')}
      subtitle={isTablet ? `${projectName} · ${drawing.name}` : drawing.name}
      actions={
        <>
          {isTablet && <HistoryButtons editor={editor} />}
          <Button label={t('action.save')} onPress={editor.save} />
        </>
      }
    >
      <CanvasWithPanel
        tabletSide="left"
        panel={
          <IconBar
            variant="tools"
            label={t('map.editor.tools')}
            items={tools}
            value={editor.tool}
            onChange={editor.selectTool}
          />
        }
      >
        <EditorCanvas editor={editor} />
      </CanvasWithPanel>
    </Screen>
  );
}
