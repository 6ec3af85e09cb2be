export const pings = {} as const;
