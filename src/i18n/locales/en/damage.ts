export const damage = {} as const;
