/** In the order that Help shows them. */
export const faqCategories = [
  'credit',
  'usage',
  'top-up',
  'top-up-failed',
  'offer',
  'options',
  'alerts',
  'roaming',
  'coverage',
  'pin-puk',
  'lost-sim',
  'linked-sims',
  'holders',
  'password',
  'invoices',
  'invoice-send',
  'fixed-line',
  'devices',
  'app-data',
  'agent',
] as const;
export type FaqCategory = (typeof faqCategories)[number];

/** Where an answer's button may lead. The app decides what each means for a role. */
export const faqScreens = [
  'home',
  'usage',
  'topUp',
  'topUps',
  'offer',
  'sim',
  'lostOrStolen',
  'linkedSims',
  'abroad',
  'coverage',
  'lines',
  'invoices',
  'savings',
  'fixedLines',
  'devices',
  'thresholds',
  'inbox',
  'chat',
  'settings',
] as const;
export type FaqScreen = (typeof faqScreens)[number];

/** As long as a chat message, so that the assistant can search for any of them. */
export const MAX_QUESTION_LENGTH = 1000;
