export const xp = {} as const;
