export const lending = {} as const;
