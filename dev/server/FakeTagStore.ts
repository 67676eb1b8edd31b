import { Mutex } from 'async-mutex';
import { sql } from 'kysely';

import type { Database } from '@haulfinch/server';
import type { Unsubscribe } from '@haulfinch/tag-client';

import { FakeTag, type FakeTagState } from '../fakes/bluetooth';

type ChangeListener = (changedStates: FakeTagState[]) => void;

/**
 * The state of every fake tag. It is saved in the database that holds the
 * uploaded events: a tag that lost its log would look like a counter reset.
 */
export class FakeTagStore {
  private readonly database: Database;
  private readonly states: Map<string, FakeTagState>;
  private readonly listeners = new Set<ChangeListener>();
  private readonly mutex = new Mutex();

  private constructor(database: Database, states: FakeTagState[]) {
    this.database = database;
    this.states = new Map(states.map(state => [state.deviceId, state]));
  }

  static async load(database: Database): Promise<FakeTagStore> {
    await sql`
      create schema if not exists dev;
      create table if not exists dev.fake_tags (
        device_id text primary key,
        state json not null
      )`.execute(database);
    const { rows } = await sql<{ state: FakeTagState }>`
      select state from dev.fake_tags order by device_id`.execute(database);
    return new FakeTagStore(
      database,
      rows.map(row => row.state),
    );
  }

  getStates(): FakeTagState[] {
    return [...this.states.values()];
  }

  onChange(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async saveTags(tags: FakeTag[]): Promise<void> {
    const states = tags.map(tag => tag.state);
    await sql`
      insert into dev.fake_tags (device_id, state)
      select value ->> 'deviceId', value
      from json_array_elements(${JSON.stringify(states)})
      on conflict (device_id) do update set state = excluded.state
    `.execute(this.database);
    for (const state of states) this.states.set(state.deviceId, state);
    for (const listener of this.listeners) listener(states);
  }

  /** Calls are serialised, so that concurrent changes all take effect. */
  modifyTag(
    deviceId: string,
    applyChange: (tag: FakeTag) => void,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = this.states.get(deviceId);
      if (!state) throw new Error(`no fake tag has deviceId ${deviceId}`);
      const tag = new FakeTag(structuredClone(state));
      applyChange(tag);
      await this.saveTags([tag]);
    });
  }
}
