import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { REPORT_EXPIRY_MS, type ReportHistory } from './planRound';

/** Outlives a session: the 5 min limit applies to the phone, whoever uses it. */
interface SightingsState extends ReportHistory {
  lastRoundAtMs: number;
  positionRequestedAtMs: number;
}

interface Round {
  deviceIds: string[];
  nowMs: number;
  hasFix: boolean;
  isPeriodic: boolean;
}

const initialState: SightingsState = {
  reports: {},
  periodicRoundAtMs: 0,
  lastRoundAtMs: 0,
  positionRequestedAtMs: 0,
};

export const sightingsSlice = createSlice({
  name: 'sightings',
  initialState,
  reducers: {
    positionRequested(state, { payload: nowMs }: PayloadAction<number>) {
      state.positionRequestedAtMs = nowMs;
    },
    roundQueued(state, { payload }: PayloadAction<Round>) {
      const { deviceIds, nowMs, hasFix, isPeriodic } = payload;
      const reports = Object.fromEntries(
        Object.entries(original(state.reports)).filter(
          ([, report]) => nowMs - report.reportedAtMs < REPORT_EXPIRY_MS,
        ),
      );
      for (const id of deviceIds) reports[id] = { reportedAtMs: nowMs, hasFix };
      state.reports = reports;
      state.lastRoundAtMs = nowMs;
      if (isPeriodic) state.periodicRoundAtMs = nowMs;
    },
    /** The time since the last round is unknown, so every interval restarts. */
    clockSetBack(state, { payload: nowMs }: PayloadAction<number>) {
      for (const report of Object.values(state.reports)) {
        report.reportedAtMs = nowMs;
      }
      state.lastRoundAtMs = nowMs;
      state.periodicRoundAtMs = nowMs;
    },
  },
});

export const { positionRequested, roundQueued, clockSetBack } =
  sightingsSlice.actions;
