export const shows = {} as const;
