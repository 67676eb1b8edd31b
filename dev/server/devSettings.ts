import { z } from 'zod';

import { LOOPBACK_HOST } from './addresses';
import { DEFAULT_DATABASE_URL } from './postgres';

const portMessage = 'must be an integer in [0, 65535]';
const portSchema = z.coerce.number(portMessage).int().min(0).max(65_535);

export const devSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .default(DEFAULT_DATABASE_URL),
  HOST: z.string().min(1, 'must not be empty').default(LOOPBACK_HOST),
  PORT: portSchema.default(3000),
  PREVIEW_PORT: portSchema.default(5173),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;
