import 'expo-router/entry';
import './src/i18n';
// Listens to the browser's history, and must do so before the router does.
import './src/services/browserExits';
// On the web, waits for the first tap, which lets the cues play.
import './src/services/cues/chooseCuePlayer';
import { resumeSignIn } from './src/stores/accountLifecycle';

// The device is read while the router starts.
void resumeSignIn();
