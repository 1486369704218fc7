import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/shared/Button';
import { FloatingButton } from '@/components/shared/FloatingButton';
import { FooterBar } from '@/components/shared/FooterBar';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useSyncStatus } from '@/store/useSyncStatus';

/** A screen's main action, which needs an admin and a connection. */
export function AdminAction(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const { user } = useAccount();
  const isTablet = useIsTablet();
  const isOnline = useSyncStatus((status) => status.isOnline);
  if (!isAdmin(user)) return null;
  if (isTablet) return <FloatingButton {...props} disabled={!isOnline} />;
  return (
    <FooterBar>
      <Button {...props} disabled={!isOnline} style={styles.button} />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
