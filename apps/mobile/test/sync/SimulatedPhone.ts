import { createJSONStorage } from 'zustand/middleware';

import type { ServerConnection } from '../../src/platform/adapters';
import { createApiClient } from '../../src/services/api/apiClient';
import { ApiError, NetworkError } from '../../src/services/api/apiErrors';
import { createRecordStore } from '../../src/services/storage/createRecordStore';
import { assignOwner, type User } from '../../src/services/sync/replica';
import { syncReplica } from '../../src/services/sync/syncReplica';

/** What happens to one request. A function runs after the server has handled it. */
export type RequestFault = 'none' | 'offline' | 'lostResponse' | 'serverError' | (() => unknown);

/** The app's record store and sync code on storage of their own, without the screens. */
export class SimulatedPhone {
  private readonly storedValues = new Map<string, string>();
  private store = this.openStore();

  constructor(
    private readonly server: ServerConnection,
    private readonly session: { user: User; sessionToken: string },
  ) {
    this.store.setState((replica) => assignOwner(replica, session.user));
  }

  get state() {
    return this.store.getState();
  }

  /** Discards memory and reads the storage again. */
  restart() {
    this.store = this.openStore();
  }

  /** Runs one sync whose requests meet `faults` in order. Resolves to whether it completed. */
  async sync(faults: RequestFault[] = []): Promise<boolean> {
    const remainingFaults = [...faults];
    const fetch: ServerConnection['fetch'] = async (request, options) => {
      const fault = remainingFaults.shift();
      if (fault === 'offline') throw new TypeError('The request did not reach the server');
      if (fault === 'serverError') return new Response('Bad Gateway', { status: 502 });
      const response = await this.server.fetch(request, options);
      if (fault === 'lostResponse') throw new TypeError('The response did not reach the phone');
      if (typeof fault === 'function') await fault();
      return response;
    };
    const api = createApiClient(
      { baseUrl: this.server.baseUrl, fetch },
      () => this.session.sessionToken,
    );
    try {
      await syncReplica({
        api,
        getReplica: () => this.state,
        updateReplica: (update) => this.store.setState(update),
      });
      return true;
    } catch (error) {
      if (error instanceof NetworkError || error instanceof ApiError) return false;
      throw error;
    }
  }

  private openStore() {
    const storage = {
      getItem: (key: string) => this.storedValues.get(key) ?? null,
      setItem: (key: string, value: string) => void this.storedValues.set(key, value),
      removeItem: (key: string) => void this.storedValues.delete(key),
    };
    return createRecordStore({ name: 'records', storage: createJSONStorage(() => storage) });
  }
}
