import { markThreadRead } from '../../server/src/modules/messages/readers.js';
import { sendMessage, sendReply } from '../../server/src/modules/messages/sending.js';

const MINUTES_PER_DAY = 1440;
const REPLY_INTERVAL_MINUTES = 9;

// A team thread goes to its author's team. `readerKeys` have read the whole thread.
const THREADS = [
  {
    audience: 'all',
    ageDays: 9,
    lines: [
      [
        'amara',
        'Health plan enrollment is open for the next three weeks.\n\nYour current plan renews by itself. To add a partner or a child, send me a message and I will get the form ready for you.',
      ],
      ['grace', 'Is dental still included in the standard plan?'],
      ['amara', 'Yes, dental and vision are in both plans.'],
    ],
    readerKeys: ['elena', 'marcus', 'henrik', 'grace', 'jose', 'priya', 'hana', 'kofi', 'zoe'],
  },
  {
    audience: 'direct',
    recipientKey: 'amara',
    ageDays: 6,
    lines: [
      ['elena', 'Hi Amara, I have changed banks. What do you need from me?'],
      ['amara', 'Bring the new account details by my desk and I will update your record.'],
      ['elena', 'Will do, thank you!'],
    ],
    readerKeys: ['amara'],
  },
  {
    audience: 'team',
    ageDays: 3,
    lines: [
      ['priya', 'Van 4 is in for new brakes. Take the spare from bay 2 until it is back.'],
      ['tomasz', 'The parts are here. I need one more day.'],
    ],
    readerKeys: ['priya', 'caleb', 'ines', 'yusuf'],
  },
  {
    audience: 'team',
    ageDays: 2,
    lines: [
      [
        'marcus',
        'The stock count is next week. Please clear aisles 4 to 9 and label any open cartons before you leave.',
      ],
      ['linh', 'Count sheets are printed and on the desk by dock 1.'],
      ['kofi', 'Do we keep receiving during the count?'],
      ['marcus', 'Yes, but hold new pallets in the marked area until Linh releases them.'],
    ],
    readerKeys: ['elena', 'jose', 'tamsin', 'kofi', 'owen'],
  },
  {
    audience: 'all',
    ageDays: 1,
    lines: [
      [
        'henrik',
        'We shipped 99% of orders on time last month, our best result yet. Thank you all. Lunch is on the company next Friday.',
      ],
      ['hana', 'Customers noticed too. We had half the usual calls about late deliveries.'],
    ],
    readerKeys: ['marcus', 'priya', 'jose', 'caleb', 'freya', 'ravi'],
  },
  {
    audience: 'direct',
    recipientKey: 'marcus',
    ageDays: 0.1,
    lines: [['jose', 'The forklift charger at dock 2 keeps tripping. Can someone look at it?']],
    readerKeys: [],
  },
  {
    audience: 'direct',
    recipientKey: 'amara',
    ageDays: 0.08,
    lines: [['henrik', 'Could you forward me the overtime report before the budget review?']],
    readerKeys: [],
  },
  {
    audience: 'direct',
    recipientKey: 'marcus',
    ageDays: 0.05,
    lines: [
      ['elena', 'Is there still a place on the next forklift course?'],
      ['marcus', 'There is one left. Shall I put your name down?'],
      ['elena', 'Yes, please!'],
      ['marcus', 'Done. It takes two mornings and counts as working time.'],
    ],
    readerKeys: [],
  },
];

async function addThread(demo, { audience, recipientKey, ageDays, lines, readerKeys }) {
  const [[authorKey, body], ...replies] = lines;
  const targetIdByAudience = {
    all: null,
    team: demo.memberByKey[authorKey].teamId,
    direct: demo.memberByKey[recipientKey]?.id,
  };
  const { threadId } = await sendMessage(demo.createContext(authorKey, -ageDays), {
    audience,
    targetId: targetIdByAudience[audience],
    body,
  });

  for (const [index, [senderKey, replyBody]] of replies.entries()) {
    const delayDays = ((index + 1) * REPLY_INTERVAL_MINUTES) / MINUTES_PER_DAY;
    await sendReply(demo.createContext(senderKey, delayDays - ageDays), threadId, {
      body: replyBody,
    });
  }
  for (const readerKey of readerKeys) {
    await markThreadRead(demo.createContext(readerKey), threadId, {});
  }
}

export async function addDemoMessages(demo) {
  for (const thread of THREADS) {
    await addThread(demo, thread);
  }
}
