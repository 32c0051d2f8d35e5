import 'expo-router/entry';
// Listens to the browser's history, and must do so before the router does.
import './src/services/browserExits';
// On the web each route is a file of its own, except these: the two screens that a launch can
// open, and every layout, since the router reads them all before it draws anything.
import './app/_layout';
import './app/welcome';
import './app/(member)/_layout';
import './app/(member)/(tabs)/_layout';
import './app/(member)/(tabs)/index';
import './app/(member)/staff/_layout';
import { resumeSignIn } from './src/stores/accountLifecycle';

// The device is read while the router starts.
void resumeSignIn();
