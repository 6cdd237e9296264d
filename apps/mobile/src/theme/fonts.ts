export const FONTS = { medium: 'Manrope_500Medium', bold: 'Manrope_700Bold' } as const;
