import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Incident, IncidentPage, Sensor } from '@haulfinch/data';

import {
  type AccountState,
  resetOnAccountChange,
} from '@app/features/auth/resetOnAccountChange';

const MAX_LOCAL_INCIDENT_COUNT = 500;

/** Violations that this phone read itself, and has notified its user of. */
export interface LocalIncident extends Pick<
  Incident,
  'sensor' | 'startedAt' | 'endedAt' | 'lowestValue' | 'highestValue'
> {
  deviceId: string;
}

interface IncidentsState extends AccountState {
  /** The first page of the list, for the tab badge and for reading offline. */
  cachedPage: IncidentPage | null;
  localIncidents: LocalIncident[];
}

const initialState: IncidentsState = {
  accountId: null,
  cachedPage: null,
  localIncidents: [],
};

export const incidentsSlice = createSlice({
  name: 'incidents',
  initialState,
  reducers: {
    firstPageLoaded(state, { payload }: PayloadAction<IncidentPage>) {
      state.cachedPage = payload;
    },
    localIncidentUpdated(state, { payload }: PayloadAction<LocalIncident>) {
      const others = state.localIncidents.filter(
        ({ deviceId, sensor }) =>
          deviceId !== payload.deviceId || sensor !== payload.sensor,
      );
      state.localIncidents = [...others, payload].slice(
        -MAX_LOCAL_INCIDENT_COUNT,
      );
    },
  },
  extraReducers: builder => resetOnAccountChange(builder, initialState),
  selectors: {
    selectCachedIncidents: state => state.cachedPage?.items,
    selectOpenIncidentCount: state => state.cachedPage?.openCount ?? 0,
    selectLocalIncident: (state, deviceId: string, sensor: Sensor) =>
      state.localIncidents.find(
        incident =>
          incident.deviceId === deviceId && incident.sensor === sensor,
      ),
  },
});

export const { firstPageLoaded, localIncidentUpdated } = incidentsSlice.actions;
export const {
  selectCachedIncidents,
  selectOpenIncidentCount,
  selectLocalIncident,
} = incidentsSlice.selectors;
