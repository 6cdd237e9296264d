export const auditLending = async (): Promise<string[]> => [];
