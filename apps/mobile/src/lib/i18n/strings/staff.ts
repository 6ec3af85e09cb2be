export const staff = {
  title: 'At this table',
  vendor: 'Vendor',
  present: 'Staff · in the show',
  absent: 'Staff · not in the show',
  you: '{{name}} (you)',
  remove: 'Remove',
  removeNamed: 'Remove {{name}} from the staff',
  removeTitle: 'Remove {{name}} from the staff?',
  removeBody:
    "They lose this table's pings and stock at once. Their answers and sales stand. Unused invitations stop working.",
  stepDown: 'Step down',
  stepDownNamed: 'Step down from the staff',
  stepDownTitle: 'Step down from this table?',
  stepDownBody: 'Its pings and stock leave your phone. To come back you need a new invitation.',
  invite: {
    open: 'Invite staff',
    hint: 'Up to {{max}} people can answer and sell with you',
    full: 'You have {{max}} staff, the most a table can have.',
    scan: 'Have them scan this with their camera, and sign in with their own email.',
    code: 'QR code of the invitation',
    terms: 'For one person, until {{time}}',
    rights:
      "Staff answer, hold, sell and rate as you. They can't import or export stock, change listed prices or see your takings.",
    share: 'Share the link',
    another: 'Invite someone else',
    joined: '{{name}} has joined your table',
    done: 'Done',
  },
  accept: {
    title: 'Work a table',
    failed: "You can't join this table",
    joined: "You're on {{businessName}}'s staff",
    enter: 'Go to the table',
    home: 'Go to For You',
  },
  entry: {
    title: "You're on this table's staff",
    body: 'Enter to get its pings and sell from its stock.',
    enter: 'Enter as staff',
  },
  leave: {
    asStaff:
      "This table's pings and stock leave your phone, and your own open pings close. You stay on its staff, and can enter again.",
    withStaff:
      'Your table closes for your staff too, and its offers end. To step out while they carry on, stay in the show.',
  },
  said: { have: '{{name}} offered it', not: '{{name}} passed' },
  soldBy: 'Sold by {{name}}',
  noStock: 'This table has no stock list',
  noStockHint: 'Its vendor can import one. You can answer pings without it.',
  autoAnswers: 'Only {{name}} can change automatic answers',
};
