export * from './market-catalogue';
export type { EditConflict } from './market-edits';
export * from './market-holdings';
export * from './market-offers';
export * from './market-partners';
export * from './market-savings-plan';
export * from './market-sheets';
export * from './offer-fields';
