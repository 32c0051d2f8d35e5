// Browsers have no keychain.
export { queueStore as secretStore } from './queueStore';
