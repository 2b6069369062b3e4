import type { SyncApi } from './sync-context';

const SLOW_RECORD_CALL_MS = 6000;
const SLOW_FILE_CALL_MS = 20_000;

/** Wraps `api` so that `setSlow` is true while a call is overdue. */
export function monitorSlowCalls(api: SyncApi, setSlow: (isSlow: boolean) => void): SyncApi {
  function monitorCall<Result>(call: Promise<Result>, thresholdMs: number): Promise<Result> {
    const timer = setTimeout(() => setSlow(true), thresholdMs);
    return call.finally(() => {
      clearTimeout(timer);
      setSlow(false);
    });
  }

  return {
    pushRecords: (request) => monitorCall(api.pushRecords(request), SLOW_RECORD_CALL_MS),
    pullRecords: (request) => monitorCall(api.pullRecords(request), SLOW_RECORD_CALL_MS),
    uploadMedia: (id, kind, bytes) => monitorCall(api.uploadMedia(id, kind, bytes), SLOW_FILE_CALL_MS),
    downloadMedia: (id) => monitorCall(api.downloadMedia(id), SLOW_FILE_CALL_MS),
  };
}
