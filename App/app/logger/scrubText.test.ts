import { expect, test } from 'vitest';

import { scrubText } from './scrubText';

const TOKEN = 'q3Zr-8Xk_1VbN7mPa0Lc5TyHw2EdGf9UsJo4RiKx6Bn';

test.each([
  ['Authorization: Bearer abc', 'Authorization: [token]'],
  [`Session ${TOKEN} expired`, 'Session [token] expired'],
  ['Code 042917 refused', 'Code [code] refused'],
  ['Code 042 917 refused', 'Code [code] refused'],
  ['No user jörg+dock@example.com here', 'No user [email] here'],
  ['No user driver%40example.com', 'No user [email]'],
  ['Fix 52.520008,-13.404954', 'Fix [position],[position]'],
  ['Fix lat=0 longitude: -13.4', 'Fix [position] [position]'],
  ['GET /tags?search=Vaccines 4&limit=5', 'GET /tags?[query]'],
  ['Invalid body {"name":"Vaccines"}', 'Invalid body [json]'],
  ['Connect from /192.0.2.7:443', 'Connect from /[ip]:443'],
  ['Connect from 2001:db8::7', 'Connect from [ip]'],
  ['Connect from 2001:db8:0:0:0:0:0:7', 'Connect from [ip]'],
])('scrubs %j to %j', (text, expected) => {
  expect(scrubText(text)).toBe(expected);
});

test.each([
  'uploads/uploadSent: events 01943f2a-1234-7567-8901-123456abcdef',
  'Operation on tag A1B2C3123456 failed: code 600',
  'Clock is at 2027-01-07T23:40:12.345Z',
  'facebook::react::Scheduler failed',
])('keeps the diagnostic text %j', text => {
  expect(scrubText(text)).toBe(text);
});

test('leaves no part of a token that spans the length limit', () => {
  expect(scrubText('x '.repeat(990) + TOKEN)).toMatch(/x \[truncated\]$/);
});
