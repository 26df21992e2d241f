import { addDaysToDate } from '@hourwell/domain/time';
import { addDocument } from '../../server/src/modules/documents/storage.js';
import { deactivateMember } from '../../server/src/modules/members/editing.js';
import { inviteMember } from '../../server/src/modules/members/invitations.js';
import { addProgressNote } from '../../server/src/modules/members/progressNotes.js';

// Each row starts with the author, the member and the days from today.
const NOTES = [
  [
    'marcus',
    'elena',
    -48,
    'Picking accuracy is 99.6% this quarter. Wants to learn receiving next.',
  ],
  [
    'marcus',
    'elena',
    -9,
    'Passed the first aid course, and now shadows Kofi at the dock on Fridays.',
  ],
  ['marcus', 'jose', -20, 'Forklift certificate renewed for three years.'],
  ['henrik', 'marcus', -30, 'Overtime is down since the new rota. Next goal: train a deputy.'],
];
const DOCUMENTS = [
  [
    'amara',
    'elena',
    -55,
    'Job description.txt',
    'Picker, Warehouse\n\nPicks and checks orders, and reports damaged stock.\n',
  ],
  [
    'elena',
    'elena',
    -10,
    'First aid certificate.txt',
    'Elena Petrova has completed the course Workplace First Aid.\n',
  ],
];

async function addInvitedAndInactiveMembers({ createContext, memberByKey, today }) {
  const profile = { teamId: memberByKey.marcus.teamId, jobTitle: 'Packer', hourlyRate: 19 };

  await inviteMember(createContext('amara', -1), {
    ...profile,
    email: 'nadia@harborline.example',
    fullName: 'Nadia Karim',
    hireDate: addDaysToDate(today, 14),
  });

  const formerMember = await inviteMember(createContext('amara', -100), {
    ...profile,
    email: 'bruno@harborline.example',
    fullName: 'Bruno Keller',
    hireDate: addDaysToDate(today, -600),
  });
  await deactivateMember(createContext('amara', -95), formerMember.id);
}

export async function addDemoEmployeeRecords(demo) {
  const { createContext, memberByKey } = demo;

  for (const [authorKey, memberKey, dayOffset, text] of NOTES) {
    await addProgressNote(createContext(authorKey, dayOffset), memberByKey[memberKey].id, { text });
  }
  for (const [authorKey, memberKey, dayOffset, fileName, text] of DOCUMENTS) {
    const file = { fileName, mimeType: 'text/plain', content: Buffer.from(text) };
    await addDocument(createContext(authorKey, dayOffset), memberByKey[memberKey].id, file);
  }
  await addInvitedAndInactiveMembers(demo);
}
