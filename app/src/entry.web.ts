// These two listen to the browser's history, and must do so ahead of the router.
import './platform/shell';
import './ui/forms/use-browser-guard';
import { launchEarly } from './features/launch';
import 'expo-router/entry';

launchEarly();
