// A built page names its scripts by their content. Metro caches the app's config, so that would not do here.
export const BUILD: string = __DEV__
  ? String(Date.now())
  : Array.from(document.querySelectorAll('script[src*="/_expo/"]'), (script) => script.getAttribute('src')).join();
