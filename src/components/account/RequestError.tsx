import { Notice } from '@/components/shared/Notice';

export function RequestError({ message }: { message: string | undefined }) {
  return message ? <Notice tone="danger" icon="alert-circle" title={message} /> : null;
}
