import EventEmitter from 'react-native/Libraries/vendor/emitter/EventEmitter';

const events = new EventEmitter();
const appState = { currentState: 'active', addEventListener: events.addListener.bind(events) };

export function moveApp(to: 'active' | 'background'): void {
  appState.currentState = to;
  events.emit('change', to);
}

export default appState;
