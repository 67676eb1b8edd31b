import type { Sensor } from '@haulfinch/data';

import type { IconName } from '@app/components/Icon';

export const SENSOR_ICONS: Record<Sensor, IconName> = {
  tempC: 'thermometer',
  humidityPct: 'water-percent',
  shockG: 'vibrate',
  tiltDeg: 'angle-acute',
  lightLux: 'white-balance-sunny',
};
