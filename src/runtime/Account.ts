import type { ErrorCode, Permissions, SignedIn, User } from '@guaya/domain';
import { accountCalls } from '@services/accounts.service';
import type { Tokens } from '@services/client';
import { permissionLost, signedOut, userKnown } from '@store/account.slice';
import type { Runtime } from './Runtime';
import { pack, unpack } from './shelf';

function lostAPermission(before: Permissions, after: Permissions): boolean {
  const names = Object.keys(before) as (keyof Permissions)[];
  return names.some(name => before[name] && !after[name]);
}

/** Who is signed in on this phone, and what the phone forgets when that changes. */
export class Account {
  constructor(private readonly runtime: Runtime) {}

  get user(): User | null {
    return this.runtime.store.getState().account.user;
  }

  /** Needs no network. iOS keeps the keychain after an uninstall, hence both checks. */
  async restore(): Promise<void> {
    const { device, phoneData, client, outbox, store } = this.runtime;
    const user = await phoneData.read<User>('user');
    const tokens = user && unpack<Tokens>(await device.secureStorage.read());
    if (user && tokens) {
      client.tokens = tokens;
      await outbox.open(user.id);
      store.dispatch(userKnown(user));
    }
  }

  async begin({ user, ...tokens }: SignedIn): Promise<void> {
    await this.forgetServerData();
    await this.keepTokens(tokens);
    await this.runtime.outbox.open(user.id);
    await this.keepUser(user);
    this.runtime.outbox.flush();
  }

  async keepTokens(tokens: Tokens): Promise<void> {
    this.runtime.client.tokens = tokens;
    await this.runtime.device.secureStorage.write(pack(tokens));
  }

  /** Learns of a changed profile, workshop or permission. Silent when offline. */
  async refresh(): Promise<void> {
    const user =
      this.user &&
      (await this.runtime.client.send(accountCalls.me()).catch(() => null));
    const before = this.user;
    if (!user || !before || JSON.stringify(user) === JSON.stringify(before)) {
      return;
    }
    const hasLostAccess = lostAPermission(before.permissions, user.permissions);
    if (hasLostAccess) {
      await this.forgetServerData();
    }
    // The user may have signed out during the wipe.
    if (this.user?.id !== user.id) {
      return;
    }
    if (hasLostAccess) {
      this.runtime.store.dispatch(permissionLost(user));
    }
    await this.keepUser(user);
  }

  async signOut(): Promise<void> {
    const { client, outbox } = this.runtime;
    const { tokens } = client;
    await outbox.discardAll();
    await this.end();
    if (tokens) {
      // Offline, the token is gone from the phone and expires on the server.
      client.send(accountCalls.revoke(tokens.refreshToken)).catch(() => {});
    }
  }

  /** Wipes the phone but for the outbox, which waits for the same user. */
  async end(because?: ErrorCode): Promise<void> {
    const { device, phoneData, client, outbox, store } = this.runtime;
    if (because === 'deactivated') {
      await outbox.discardAll();
    }
    client.tokens = null;
    client.abortAll();
    outbox.close();
    store.dispatch(signedOut(because));
    await phoneData.remove('user');
    await device.secureStorage.clear();
    await this.forgetServerData();
  }

  private async keepUser(user: User): Promise<void> {
    this.runtime.store.dispatch(userKnown(user));
    await this.runtime.phoneData.write('user', user);
  }

  private async forgetServerData(): Promise<void> {
    const { device, client, queryClient, book, userData } = this.runtime;
    client.abortAll();
    queryClient.clear();
    book.forget();
    await userData.clear();
    await device.files.clearCache();
    await device.notifier.cancelAll();
  }
}
