import { describe, expect, it } from 'vitest';

import { tagSchema } from '../schemas/tag';
import { createPageSchema, pageQuerySchema } from './common';

describe('pageQuerySchema', () => {
  it('defaults limit to 100', () => {
    expect(pageQuerySchema.parse({})).toEqual({ limit: 100 });
  });

  it('parses limit from query text', () => {
    expect(pageQuerySchema.parse({ limit: '500' })).toEqual({ limit: 500 });
  });

  it.each(['0', '501', '1.5', 'all'])('rejects limit %s', limit => {
    expect(pageQuerySchema.safeParse({ limit }).success).toBe(false);
  });
});

describe('createPageSchema', () => {
  const pageSchema = createPageSchema(tagSchema);

  it('accepts an empty last page', () => {
    expect(pageSchema.safeParse({ items: [], nextCursor: null }).success).toBe(
      true,
    );
  });

  it.each([
    ['an invalid item', { items: [{}], nextCursor: null }],
    ["a captive portal's page", '<html>Accept the terms</html>'],
  ])('rejects %s', (_title, body) => {
    expect(pageSchema.safeParse(body).success).toBe(false);
  });
});
