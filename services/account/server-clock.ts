import type { Instant } from '~/models/dates';
import { ApiError } from '~/services/api/api-error';
import type { Database } from '~/services/db/database';
import { readMetadata, writeMetadata } from '~/services/db/metadata';
import type { Clock } from '~/services/platform';

const METADATA_KEY = 'serverClock';
const PERSIST_THRESHOLD_MS = 30_000;
/** A slower reply, as after the app was suspended, no longer tells the time. */
const MAX_ROUND_TRIP_MS = 30_000;

interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  lastReadingMs: number;
}

/** The server's time as the device estimates it. It stamps edits and decides when the trial has ended. */
export interface ServerClock extends Clock {
  /** Sets the clock from the reply to a call that has just been started, and returns that reply. */
  calibrateWith<Reply extends { serverTime: Instant }>(call: Promise<Reply>): Promise<Reply>;
}

export async function openServerClock(database: Database, deviceClock: Clock): Promise<ServerClock> {
  let state = (await readMetadata<ClockState>(database, METADATA_KEY)) ?? { offsetMs: 0, lastReadingMs: 0 };
  let persistedState = state;

  function setReading(readingMs: number, deviceTimeMs: number): void {
    state = { offsetMs: readingMs - deviceTimeMs, lastReadingMs: readingMs };
    const changeMs =
      Math.abs(state.offsetMs - persistedState.offsetMs) + Math.abs(readingMs - persistedState.lastReadingMs);
    if (changeMs < PERSIST_THRESHOLD_MS) return;
    persistedState = state;
    // After a failed write, the previous state stays stored until the next threshold.
    writeMetadata(database, METADATA_KEY, state).catch(() => undefined);
  }

  return {
    now() {
      const deviceTimeMs = deviceClock.now().getTime();
      // When the device clock is turned back, the offset absorbs the jump and time continues from the last reading.
      setReading(Math.max(deviceTimeMs + state.offsetMs, state.lastReadingMs), deviceTimeMs);
      return new Date(state.lastReadingMs);
    },
    async calibrateWith(call) {
      const startedAtMs = deviceClock.now().getTime();
      const reply = await call;
      const receivedAtMs = deviceClock.now().getTime();
      const serverTimeMs = Date.parse(reply.serverTime);
      if (Number.isNaN(serverTimeMs)) throw new ApiError('server_error', 'The reply has no valid serverTime');
      if (Math.abs(receivedAtMs - startedAtMs) <= MAX_ROUND_TRIP_MS) setReading(serverTimeMs, receivedAtMs);
      return reply;
    },
  };
}
