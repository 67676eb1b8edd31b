import type { AxiosInstance } from 'axios';

import {
  type CreateTagBody,
  type EventInput,
  type FixInput,
  getEventPosition,
  type Page,
  type ProfileTemplate,
  SECOND_MS,
  type Tag,
  tagConfigurationSchema,
} from '@haulfinch/data';

import { FakeTag } from '../fakes/bluetooth';
import type { DemoShipment } from './demoShipments';
import {
  generateEvents,
  generateFixes,
  getTimestampAtAge,
} from './generateHistory';

const FIRMWARE = '2.4.1';
const OPERATING_HOURS_PER_BATTERY_PCT = 58;

/** Uploads the shipment's history, and returns the fake tag that holds its log. */
export async function seedShipment(
  { driverApi, managerApi }: Record<'driverApi' | 'managerApi', AxiosInstance>,
  shipment: DemoShipment,
  nowMs: number,
): Promise<FakeTag> {
  const tag = await registerTag(driverApi, shipment, nowMs);
  const events = generateEvents(shipment, nowMs);

  const lastReadAt = getTimestampAtAge(shipment.lastReadAgeHours, nowMs);
  const fixes = generateFixes(shipment, nowMs);
  const readEvents = events
    .filter(event => event.occurredAt <= lastReadAt)
    .map(event => addPosition(event, fixes));
  await driverApi.post(`/tags/${tag.id}/events`, { events: readEvents });
  await driverApi.post(`/tags/${tag.id}/fixes`, { fixes });
  const getOptionalTimestamp = (ageHours?: number) =>
    ageHours === undefined ? null : getTimestampAtAge(ageHours, nowMs);
  await driverApi.patch(`/tags/${tag.id}`, {
    lastReadAt,
    lastSeenAt: lastReadAt,
    dueAt: getOptionalTimestamp(shipment.dueAgeHours),
    deliveredAt: getOptionalTimestamp(shipment.deliveryAgeHours),
  });
  if (shipment.acknowledgementNote) {
    await managerApi.post(`/tags/${tag.id}/acknowledgements`, {
      note: shipment.acknowledgementNote,
    });
  }

  return createFakeTag(shipment, tag, events);
}

/** Simulates a read-out at each of `fixes`, which are sorted oldest first. */
function addPosition(event: EventInput, fixes: FixInput[]): EventInput {
  const fix = fixes.find(({ recordedAt }) => recordedAt >= event.occurredAt);
  if (!fix) return event;
  return {
    ...event,
    ...getEventPosition(event.occurredAt, fix, Date.parse(fix.recordedAt)),
  };
}

async function registerTag(
  api: AxiosInstance,
  shipment: DemoShipment,
  nowMs: number,
): Promise<Tag> {
  const { deviceId, name, batteryPct, template } = shipment;
  const templates = await api.get<Page<ProfileTemplate>>('/templates');
  const body: CreateTagBody = {
    ...tagConfigurationSchema.parse(template),
    deviceId,
    name,
    batteryPct,
    model: `T-${shipment.modelCode}00`,
    firmware: FIRMWARE,
    operatingHours: (100 - batteryPct) * OPERATING_HOURS_PER_BATTERY_PCT,
    profileId: templates.data.items.find(item => item.name === template.name)
      ?.id,
    configuredAt: getTimestampAtAge(shipment.setupAgeHours, nowMs),
  };
  return (await api.post<Tag>('/tags', body)).data;
}

function createFakeTag(
  { deviceId, modelCode, batteryPct, distanceM }: DemoShipment,
  tag: Tag,
  events: EventInput[],
): FakeTag {
  const fakeTag = new FakeTag({
    deviceId,
    modelCode,
    batteryPct,
    distanceM,
    firmware: tag.firmware,
    operatingHours: tag.operatingHours,
    configuration: tagConfigurationSchema.parse(tag),
  });
  for (const { sensor, value, occurredAt } of events) {
    fakeTag.logEvent({ sensor, value, ts: Date.parse(occurredAt) / SECOND_MS });
  }
  return fakeTag;
}
