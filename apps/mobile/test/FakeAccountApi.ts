import { PLACE_LIMITS } from '../src/domain/records/place';
import {
  getPlaceId,
  getRecordKey,
  type PutWrite,
  type Records,
} from '../src/services/sync/recordWrites';
import type { User } from '../src/services/sync/replica';
import { buildErrorResponse, type FakeServer, type RecordedRequest } from './FakeServer';

type RecordKind = PutWrite['kind'];
type SyncedRecord = PutWrite['record'];

const RECORD_KINDS = ['places', 'routines', 'trips', 'reminders'] as const;

export const TEST_USER: User = { id: 'user@example.com', email: 'user@example.com' };

class FakeAccount {
  records: Record<RecordKind, SyncedRecord[]> = {
    places: [],
    routines: [],
    trips: [],
    reminders: [],
  };
  readonly deletedIds = new Set<string>();

  putRecords(kind: RecordKind, records: SyncedRecord[], nowMs: number) {
    const stored = new Map(this.records[kind].map((record) => [getRecordKey(record), record]));
    for (const record of records) {
      const [key, placeId] = [getRecordKey(record), getPlaceId(record)];
      if (this.deletedIds.has(key) || this.deletedIds.has(placeId)) continue;
      if (
        kind !== 'places' &&
        !this.records.places.some((place) => getRecordKey(place) === placeId)
      ) {
        return buildErrorResponse(404, 'PLACE_NOT_FOUND');
      }
      const updatedAt = new Date(Math.min(Date.parse(record.updatedAt), nowMs)).toISOString();
      if (updatedAt > (stored.get(key)?.updatedAt ?? '')) stored.set(key, { ...record, updatedAt });
    }
    if (kind === 'places' && stored.size > PLACE_LIMITS.signedIn) {
      return buildErrorResponse(409, 'PLACE_LIMIT_REACHED');
    }
    this.records[kind] = [...stored.values()];
    return this.records[kind];
  }

  deleteRecord(id: string) {
    const trips = this.records.trips.filter((trip) => getPlaceId(trip) === id);
    for (const deletedId of [id, ...trips.map(getRecordKey)]) this.deletedIds.add(deletedId);
    for (const kind of RECORD_KINDS) {
      this.records[kind] = this.records[kind].filter(
        (record) => getRecordKey(record) !== id && getPlaceId(record) !== id,
      );
    }
  }
}

/** Adds the account routes to a FakeServer. A user's id is their e-mail address. */
export class FakeAccountApi {
  /** The server's clock minus the test's. */
  clockOffsetMs = 0;
  readonly userIdsBySession = new Map<string, string>();
  private readonly emailsByToken = new Map<string, string>();
  private readonly accounts = new Map<string, FakeAccount>();
  private tokenCount = 0;

  constructor({ handlers }: FakeServer) {
    const addPrivateRoute = (
      route: string,
      handle: (userId: string, request: RecordedRequest) => unknown,
    ) => {
      handlers[route] = (request) => {
        const userId = this.userIdsBySession.get(request.sessionToken ?? '');
        if (!userId) return buildErrorResponse(401, 'UNAUTHORIZED');
        return handle(userId, request) ?? new Response(null, { status: 204 });
      };
    };

    handlers['POST /auth/magic-link'] = () => new Response(null, { status: 204 });
    handlers['POST /auth/verify'] = ({ body }) =>
      this.verifyToken((body as { token: string }).token);
    addPrivateRoute(
      'DELETE /auth/session',
      (_userId, { sessionToken }) => void this.userIdsBySession.delete(String(sessionToken)),
    );
    addPrivateRoute('DELETE /account', (userId) => void this.accounts.delete(userId));
    addPrivateRoute('GET /account/snapshot', (userId) => ({
      ...this.getAccount(userId).records,
      deletedIds: [...this.getAccount(userId).deletedIds],
      serverTime: new Date(this.getNowMs()).toISOString(),
    }));
    for (const kind of RECORD_KINDS) {
      addPrivateRoute(`PUT /${kind}`, (userId, { body }) =>
        this.getAccount(userId).putRecords(kind, body as SyncedRecord[], this.getNowMs()),
      );
    }
    for (const path of ['/places/', '/trips/']) {
      addPrivateRoute(`DELETE ${path}:id`, (userId, { route }) =>
        this.getAccount(userId).deleteRecord(route.replace(`DELETE ${path}`, '')),
      );
    }
  }

  getAccount(userId = TEST_USER.id): FakeAccount {
    const account = this.accounts.get(userId) ?? new FakeAccount();
    this.accounts.set(userId, account);
    return account;
  }

  seedRecords(records: Partial<Records>, userId = TEST_USER.id) {
    for (const kind of RECORD_KINDS) this.getAccount(userId).records[kind] = records[kind] ?? [];
  }

  createSignInToken(email = TEST_USER.email): string {
    const token = `link-${++this.tokenCount}`;
    this.emailsByToken.set(token, email);
    return token;
  }

  createSession(userId = TEST_USER.id): string {
    const sessionToken = `session-${++this.tokenCount}`;
    this.userIdsBySession.set(sessionToken, userId);
    return sessionToken;
  }

  private verifyToken(token: string) {
    const email = this.emailsByToken.get(token);
    if (!email) return buildErrorResponse(410, 'LINK_EXPIRED');
    this.emailsByToken.delete(token);
    return { sessionToken: this.createSession(email), user: { id: email, email } };
  }

  private getNowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }
}
