import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScrollColumn } from '@/components/shared/ScrollColumn';

interface NoDrawingsProps {
  projectId: string;
  isReadOnly: boolean;
}

export function NoDrawings({ projectId, isReadOnly }: NoDrawingsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDrawingsTab = StackActions.popTo('ProjectDetail', { projectId, screen: 'Drawings' });
  return (
    <ScrollColumn>
      <EmptyState
        icon="map"
        title={t('map.noDrawing.title')}
        message={t(isReadOnly ? 'map.noDrawing.readOnlyMessage' : 'map.noDrawing.message')}
      >
        {!isReadOnly && (
          <Button
            icon="layers"
            label={t('map.noDrawing.action')}
            onPress={() => navigation.dispatch(openDrawingsTab)}
          />
        )}
      </EmptyState>
    </ScrollColumn>
  );
}
