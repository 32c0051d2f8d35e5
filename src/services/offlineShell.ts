/** A phone build carries its own code, so there is nothing to store. */
export function keepAppForOffline(): void {}
