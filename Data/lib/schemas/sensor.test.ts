import { expect, it } from 'vitest';

import { mapSensors } from './sensor';

it('maps each sensor to its own value', () => {
  expect(mapSensors(sensor => sensor.toUpperCase())).toEqual({
    tempC: 'TEMPC',
    humidityPct: 'HUMIDITYPCT',
    shockG: 'SHOCKG',
    tiltDeg: 'TILTDEG',
    lightLux: 'LIGHTLUX',
  });
});
