import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '../time.js';
import { getExcerpt, isEmailDue } from './notificationRules.js';

describe('getExcerpt', () => {
  it('joins the lines of a short body', () => {
    assert.equal(getExcerpt('Dock 2\n\nis closed'), 'Dock 2 is closed');
  });

  it('truncates a long body without splitting a surrogate pair', () => {
    assert.equal(getExcerpt(`a${'🎉'.repeat(200)}`), `a${'🎉'.repeat(139)}…`);
  });
});

describe('isEmailDue', () => {
  const now = new Date('2026-06-01T09:00:00Z');

  it('is true for the first e-mail of a thread', () => {
    assert.equal(isEmailDue(undefined, now), true);
  });

  for (const [lastReadNumber, elapsedMinutes, expected] of [
    [2, 600, false],
    [3, 14, false],
    [3, 15, true],
  ]) {
    it(`is ${expected} ${elapsedMinutes} min after e-mailing message 3, with ${lastReadNumber} read`, () => {
      const emailedAt = new Date(now - elapsedMinutes * MINUTE_MS);

      assert.equal(isEmailDue({ lastReadNumber, lastEmailedNumber: 3, emailedAt }, now), expected);
    });
  }
});
