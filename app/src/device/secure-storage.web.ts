import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain. The server's content security policy keeps other scripts out. */
export const secureStorage: StateStorage = localStorage;
