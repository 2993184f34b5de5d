import { fileURLToPath } from 'node:url';

/** Images and styles of the link pages and the sign-in e-mail. */
export const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
