import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/platform/ServicesContext';
import { getMimeType } from '@/reports/files/mimeTypes';
import { colors, radius, spacing } from '@/theme/theme';

interface FileSheetProps {
  title: string;
  path: string;
  fileName: string;
  detail: string;
  extraAction?: ReactNode;
  children?: ReactNode;
  onClose(): void;
}

/** Offers a file on the device to the viewer and the share sheet. */
export function FileSheet({
  title,
  path,
  fileName,
  detail,
  extraAction,
  children,
  onClose,
}: FileSheetProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const mime = getMimeType(fileName);
  const share = useAction('file.share', () => sharing.shareFile(path, mime));
  const open = useAction('file.open', () =>
    sharing.openFile(path, mime).catch(() => toast.error(t('exchange.error.noViewer'))),
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon="share"
              label={t('action.share')}
              onPress={share.run}
              style={styles.button}
            />
            <Button
              icon="external-link"
              label={t('action.open')}
              onPress={open.run}
              style={styles.button}
            />
          </View>
          {extraAction}
        </>
      }
    >
      <View style={styles.file}>
        <ListRow icon="file-text" tone="success" title={fileName} subtitle={detail} />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  file: { borderRadius: radius.card, backgroundColor: colors.field },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
