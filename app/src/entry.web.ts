// This brings the loader of further scripts.
import 'expo';
// These two listen to the browser's history, and must do so ahead of the router.
import './platform/shell';
import './ui/forms/use-browser-guard';
// Not by the feature's index, which would bring the screens into this first, small script.
import { launchEarly } from './features/launch/start-launch';

// Metro's `import()` begins by throwing. With this script's top level on the stack, V8 would parse all of it again.
queueMicrotask(() => {
  // The screens are a script of their own, which the browser loads while the database opens.
  void import('./screens');
  launchEarly();
});
