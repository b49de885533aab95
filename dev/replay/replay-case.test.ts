import fs from 'node:fs';
import path from 'node:path';
import { replayCase } from './replay-case';

const CASE_DIRECTORY = path.join(__dirname, '../ig-stand-in/cases');

/** Replaces each number with a matcher that accepts a difference below 0.005. */
function allowRounding(expected) {
  if (typeof expected === 'number') return expect.closeTo(expected, 2);
  if (expected === null || typeof expected !== 'object') return expected;
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, allowRounding(value)]),
  );
}

describe.each(fs.readdirSync(CASE_DIRECTORY))('%s', (fileName) => {
  const { expected, ...input } = JSON.parse(
    fs.readFileSync(path.join(CASE_DIRECTORY, fileName), 'utf8'),
  );
  let result;

  beforeAll(async () => {
    result = await replayCase(input);
  });

  test('gives the expected figures', () => {
    expect(result).toEqual({ ...allowRounding(expected), syncRequestCount: expect.any(Number) });
  });

  test('needs 3 requests for a routine sync', () => {
    expect(result.syncRequestCount).toBe(3);
  });
});
