import type { Services } from '@/platform/services';

/**
 * Removes picked copies and intermediate images, which take several MiB each. A failure is only
 * reported, because the system can also clear the cache.
 */
export function removeCacheFiles(
  { files, reporter }: Pick<Services, 'files' | 'reporter'>,
  uris: string[],
): void {
  for (const uri of uris) {
    files
      .removeCacheFile(uri)
      .catch((error: unknown) => reporter.recordError(error, 'cache.remove'));
  }
}
