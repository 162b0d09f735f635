export function followLink(path: string): void {
  history.pushState(null, '', path);
  // The navigator follows the address, but a browser says nothing of a change made by script.
  dispatchEvent(new PopStateEvent('popstate'));
}
