import { FakeTag } from '../fakes/bluetooth';

/** Overrides the configured interval, so that a read-out soon has events. */
const LOGGING_INTERVAL_MS = 10_000;

const DEMO_TAGS = [
  {
    state: { deviceId: 'D8F15B20A1C4', distanceM: 1 },
    temperaturesC: [6.8, 9.2, 7.1, 5.6, 5.2, 5.9],
  },
  {
    state: { deviceId: 'D8F15B47E903', modelCode: 2, distanceM: 6 },
    temperaturesC: [4.6, 4.9, 5.1, 4.8],
  },
  {
    state: { deviceId: 'D8F15B8C3D6E', batteryPct: 14, distanceM: 25 },
    temperaturesC: [-21.4, -20.8, -21.1],
  },
];

/** Each tag starts unconfigured, and cycles through its values once set up. */
export function startDemoTags(): FakeTag[] {
  return DEMO_TAGS.map(({ state, temperaturesC }) => {
    const tag = new FakeTag(state);
    setInterval(() => logTemperature(tag, temperaturesC), LOGGING_INTERVAL_MS);
    return tag;
  });
}

function logTemperature(tag: FakeTag, temperaturesC: number[]): void {
  const { configuration, events } = tag.state;
  const value = temperaturesC[events.length % temperaturesC.length];
  if (!configuration || value === undefined) return;
  tag.logEvent({ sensor: 'tempC', value });
}
