const still = () => {};

export const haptics = { tap: still, success: still, failure: still };
