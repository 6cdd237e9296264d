export * from './market-catalogue';
export * from './market-offers';
export * from './offer-fields';
