import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import type { Part, Project } from '@/domain/entities';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useRecord } from '@/hooks/useRecord';
import { formatPartRoom, formatPartTitle } from '@/i18n/partLabels';
import type { ScreenProps } from '@/navigation/stack';

import { BoardControls } from './components/BoardControls';
import { CameraNotice } from './components/CameraNotice';
import { DarkHeader } from './components/DarkHeader';
import { DarkScreen } from './components/DarkScreen';
import { ShutterControls } from './components/ShutterControls';
import { Viewfinder } from './components/Viewfinder';
import { useCameraPermission } from './hooks/useCameraPermission';
import { useCameraSession } from './hooks/useCameraSession';

const SIDE_PANEL_WIDTH = 176;

export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const part = useLastDefined(useRecord('part', route.params.partId));
  const project = useLastDefined(useRecord('project', part?.projectId));
  if (!part || !project) return <UnavailableScreen />;
  return <PartCamera key={part.id} project={project} part={part} />;
}

function PartCamera({ project, part }: { project: Project; part: Part }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const camera = useRef<CameraView>(null);
  const session = useCameraSession(project, part, camera);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  // Another screen on top releases the camera, which then has to start again.
  if (!isFocused && cameraState === 'ready') setCameraState('starting');

  const isUsable = permission === 'granted' && cameraState !== 'failed';
  const hasNotice = !isUsable && permission !== 'pending' && !session.draft.shot;
  const isLandscape = width > height && !hasNotice;
  const boardControls = (
    <BoardControls session={session} sampleId={part.sampleId} isStacked={isLandscape} />
  );

  return (
    <DarkScreen isRow={isLandscape}>
      <View style={isLandscape && styles.sidePanel}>
        <DarkHeader
          title={formatPartTitle(t, part)}
          subtitle={formatPartRoom(part)}
          isStacked={isLandscape}
          action={
            isUsable && (
              <IconButton
                variant={isTorchOn ? 'surface' : 'dark'}
                icon="zap"
                label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
        {isLandscape && boardControls}
      </View>
      {hasNotice ? (
        <CameraNotice
          reason={permission === 'denied' ? 'denied' : 'unavailable'}
          onRetry={() => setCameraState('starting')}
          onPickPhoto={session.pickPhoto}
        />
      ) : (
        <>
          <Viewfinder session={session} isLandscape={isLandscape}>
            {isUsable && isFocused && (
              <CameraView
                ref={camera}
                facing="back"
                ratio="4:3"
                // Otherwise iOS saves a portrait photo whenever the device faces a ceiling or a floor.
                responsiveOrientationWhenOrientationLocked
                enableTorch={isTorchOn}
                onCameraReady={() =>
                  setCameraState((state) => (state === 'failed' ? state : 'ready'))
                }
                onMountError={() => setCameraState('failed')}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Viewfinder>
          {!isLandscape && boardControls}
          <ShutterControls
            session={session}
            partId={part.id}
            isCameraReady={cameraState === 'ready'}
            isStacked={isLandscape}
          />
        </>
      )}
      {session.captureHost}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'space-between' },
});
