export const vendor = {
  tabs: {
    incoming: 'Incoming',
    inventory: 'Inventory',
    buylist: 'Buylist',
    table: 'My table',
    messages: 'Messages',
    ratings: 'Ratings',
  },
} as const;
