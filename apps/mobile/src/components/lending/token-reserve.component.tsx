export const TokenReserve = () => null;
