import { create } from 'zustand';

const USUAL_REM = 16;

/** React Native Web writes sizes in pixels, which a browser's text size setting leaves alone. */
export const systemEnlargesText = false;

function measure() {
  return { scale: parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM };
}

const useSetting = create(measure);

// No event tells of a change to the setting, but a box of one rem grows with it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: fixed; width: 1rem';
new ResizeObserver(() => useSetting.setState(measure())).observe(ruler);

export function useSystemTextScale(): number {
  return useSetting(({ scale }) => scale);
}
