export { RootLayout as default } from '../src/features/shell/screen/RootLayout';

/** Keeps the tabs beneath a screen that a link opens, so that going back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };
