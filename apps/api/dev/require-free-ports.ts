import getPort from 'get-port';
import { StartupError } from '../src/common/startup-error.js';

/** `portsByVariable` maps the name of each environment variable to the port that it sets. */
export async function requireFreePorts(portsByVariable: Record<string, number>): Promise<void> {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    // `getPort` returns another port when the preferred one is taken on any local address.
    if ((await getPort({ port })) !== port) {
      throw new StartupError(`Port ${port} is in use. Stop its process, or set ${variable}.`);
    }
  }
}
