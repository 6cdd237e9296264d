export const auditToken = async (): Promise<string[]> => [];
