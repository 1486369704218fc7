import type { AxiosInstance } from 'axios';

import type { Clock } from '@/platform/services';
import type { SyncStatusStore } from '@/store/syncStatusStore';

/** Generous, because a suspended app handles a response hours after it arrived. */
const MAX_CLOCK_OFFSET_MS = 24 * 60 * 60 * 1000;

/** Compares `clock` with the Date header of each response. Photos and findings take its time. */
export function watchClock(http: AxiosInstance, clock: Clock, status: SyncStatusStore): void {
  http.interceptors.response.use((response) => {
    const offsetMs = clock.now().getTime() - Date.parse(String(response.headers.date));
    // A response without the header gives NaN, which is not above the limit.
    status.setState({ isClockWrong: Math.abs(offsetMs) > MAX_CLOCK_OFFSET_MS });
    return response;
  });
}
