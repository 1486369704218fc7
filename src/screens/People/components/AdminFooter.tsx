import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/store/useSyncStatus';

/** A screen's main action, which needs an admin and a connection. */
export function AdminFooter(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const { user } = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  if (!isAdmin(user)) return null;
  return (
    <FooterBar>
      <Button {...props} disabled={!isOnline} style={styles.button} />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
