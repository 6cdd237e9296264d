const doNothing = () => {};

export const haptics = { tap: doNothing, success: doNothing, failure: doNothing };
