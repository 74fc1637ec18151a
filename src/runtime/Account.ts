import type { Device } from '@device/types';
import {
  isAdmitted,
  userSchema,
  type Access,
  type Area,
  type ErrorCode,
  type SignedIn,
  type User,
} from '@guaya/domain';
import { Outbox } from '@outbox/Outbox';
import { expireUnsentChanges } from '@outbox/storage/expiry';
import { accountCalls } from '@services/accounts.service';
import { ServerClient, type Tokens } from '@services/client';
import { JsonStore } from '@storage/JsonStore';
import type { AppStore } from '@store/index';
import { signedOut, userKnown } from '@store/slices/account.slice';
import { QueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { LocalBook } from './book/LocalBook';
import { inAreas } from './queryCache';
import { StoredTokens } from './StoredTokens';

function withCounterPermission(stored: unknown): unknown {
  const user = stored as User;
  const canManageAppointments = user.role === 'admin';
  return {
    ...user,
    permissions: { ...user.permissions, canManageAppointments },
  };
}

const STORED_USER = {
  key: 'user',
  schema: userSchema,
  migrations: [withCounterPermission],
};

/** What the phone must forget when its user loses each kind of access. */
const GUARDED_BY: [Access, Area[]][] = [
  ['book', ['customers']],
  ['canEditInventory', ['inventory']],
  [
    'canManageAppointments',
    ['activity', 'appointments', 'dashboard', 'inquiries'],
  ],
  ['canSeeIncome', ['dashboard']],
];

interface AccountParts {
  device: Device;
  store: AppStore;
  client: ServerClient;
  queryClient: QueryClient;
  outbox: Outbox;
  book: LocalBook;
  phoneData: JsonStore;
  userData: JsonStore;
  /** The user's workshop has erased someone, perhaps from another phone. */
  onErasure(): void;
  onEnded(): Promise<void>;
}

function areasLost(before: User, after: User): Area[] {
  return GUARDED_BY.filter(
    ([access]) => isAdmitted(before, access) && !isAdmitted(after, access),
  ).flatMap(([, areas]) => areas);
}

/** Who is signed in on this phone, and what the phone forgets when that changes. */
export class Account {
  /** The last `refresh` got no answer. */
  isStale = false;
  private readonly storedTokens: StoredTokens;

  constructor(private readonly parts: AccountParts) {
    this.storedTokens = new StoredTokens(parts.device.secureStorage);
  }

  get user(): User | null {
    return this.parts.store.getState().account.user;
  }

  /** Needs no network. iOS keeps the keychain after an uninstall, hence both checks. */
  async restore(): Promise<void> {
    const { phoneData, client, outbox, store } = this.parts;
    const user = await phoneData.read(STORED_USER);
    const tokens = user && (await this.storedTokens.read()).current;
    if (user && tokens) {
      client.tokens = tokens;
      await outbox.open(user.id);
      store.dispatch(userKnown(user));
    }
    await this.expireOthersChanges();
  }

  async begin({ user, ...tokens }: SignedIn): Promise<void> {
    await this.forgetServerData();
    await this.keepTokens(tokens);
    await this.parts.outbox.open(user.id);
    await this.keepUser(user);
    await this.expireOthersChanges();
    this.parts.outbox.flush();
    this.reportSignOuts();
  }

  async keepTokens(tokens: Tokens): Promise<void> {
    this.parts.client.tokens = tokens;
    await this.storedTokens.setCurrent(tokens);
  }

  /** Learns of a changed profile, workshop or permission. Silent when offline. */
  async refresh(): Promise<void> {
    const user =
      this.user &&
      (await this.parts.client.send(accountCalls.me()).catch(() => null));
    const before = this.user;
    this.isStale = before !== null && user === null;
    if (user && before?.id === user.id && !isEqual(user, before)) {
      await this.keepUser(user);
      await this.forgetAreas(areasLost(before, user));
      if (user.erasures !== before.erasures) {
        this.parts.onErasure();
      }
    }
  }

  async signOut(): Promise<void> {
    const { tokens } = this.parts.client;
    await this.end();
    if (tokens) {
      await this.storedTokens.retire(tokens.refreshToken);
    }
    this.reportSignOuts();
  }

  /** Ends their sessions on the server. Silent when offline. */
  async reportSignOuts(): Promise<void> {
    for (const refreshToken of (await this.storedTokens.read()).retired) {
      await this.parts.client
        .send(accountCalls.revoke(refreshToken))
        .then(() => this.storedTokens.forgetRetired(refreshToken))
        .catch(() => {});
    }
  }

  /** Wipes the phone. Unsent changes wait for the same user, unless the account is gone. */
  async end(because?: ErrorCode): Promise<void> {
    const { phoneData, client, outbox, store } = this.parts;
    await (because === 'accountDeleted'
      ? outbox.clear()
      : outbox.forgetDiscarded());
    client.tokens = null;
    client.abortAll();
    outbox.close();
    store.dispatch(signedOut(because));
    await phoneData.remove(STORED_USER.key);
    await this.storedTokens.setCurrent(null);
    await this.forgetServerData();
    await this.expireOthersChanges();
    await this.parts.onEnded();
  }

  async keepUser(user: User): Promise<void> {
    this.parts.store.dispatch(userKnown(user));
    await this.parts.phoneData.write(STORED_USER, user);
  }

  private async expireOthersChanges(): Promise<void> {
    const { device, phoneData } = this.parts;
    // A full phone must still start. The next start tries again.
    await expireUnsentChanges(device, phoneData, this.user?.id).catch(() => {});
  }

  private async forgetAreas(areas: Area[]): Promise<void> {
    const { queryClient, book } = this.parts;
    if (areas.includes('customers')) {
      await book.forget();
    }
    queryClient.resetQueries(inAreas(areas));
  }

  private async forgetServerData(): Promise<void> {
    const { device, client, queryClient, book, userData } = this.parts;
    client.abortAll();
    queryClient.clear();
    await book.forget();
    await userData.clear();
    await device.files.clearCache();
    await device.notifier.cancelAll();
  }
}
