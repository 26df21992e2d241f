import assert from 'node:assert/strict';
import { it } from 'node:test';
import { suggestConflictChange } from './conflictSuggestion.js';

const getInstant = time => time && new Date(`2026-06-01T${time}:00Z`);
const createConflict = (kind, time) => ({ id: kind, kind, deviceTime: getInstant(time) });
const createPunch = (inTime, outTime) => ({
  id: 'punch',
  inAt: getInstant(inTime),
  outAt: getInstant(outTime),
});

for (const [name, conflicts, punches, [punchId, inTime, outTime]] of [
  [
    'moves the start of the open punch to a punch-in',
    [createConflict('in', '08:00')],
    [createPunch('09:00', null)],
    ['punch', '08:00', null],
  ],
  [
    'moves the end of the preceding punch to a punch-out',
    [createConflict('out', '18:00')],
    [createPunch('09:00', '17:00')],
    ['punch', '09:00', '18:00'],
  ],
  [
    'adds a punch from a punch-in and its punch-out',
    [createConflict('in', '06:00'), createConflict('out', '10:00')],
    [createPunch('14:00', null)],
    [null, '06:00', '10:00'],
  ],
  [
    'leaves the start unknown when no punch precedes a punch-out',
    [createConflict('out', '08:00')],
    [createPunch('09:00', null)],
    [null, null, '08:00'],
  ],
  [
    'ignores a punch that started over 16 h earlier',
    [createConflict('in', '20:00')],
    [createPunch('01:00', null)],
    [null, '20:00', null],
  ],
]) {
  it(name, () => {
    for (const conflict of conflicts) {
      assert.deepEqual(suggestConflictChange(conflict, { conflicts, punches }), {
        punchId,
        inAt: getInstant(inTime),
        outAt: getInstant(outTime),
        conflictIds: conflicts.map(({ id }) => id),
      });
    }
  });
}
