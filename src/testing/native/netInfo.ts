import RCTDeviceEventEmitter from 'react-native/Libraries/EventEmitter/RCTDeviceEventEmitter';

export const network = { isConnected: true };

const state = () => ({ type: network.isConnected ? 'wifi' : 'none', ...network, details: null });

export function setAirplaneMode(isOn: boolean): void {
  network.isConnected = !isOn;
  RCTDeviceEventEmitter.emit('netInfo.networkStatusDidChange', state());
}

export default {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => state(),
};
