export const raffles = {} as const;
