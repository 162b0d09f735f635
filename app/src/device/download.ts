// A phone's in-app browser offers to save or share a file that arrives as an attachment.
export { openInBrowser as download } from './browser';
