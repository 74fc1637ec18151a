import type { Device, Unsubscribe } from '@device/types';
import type { Area } from '@guaya/domain';
import { createTranslator } from '@i18n/index';
import { languageFor } from '@i18n/languages';
import { applyToCache } from '@outbox/cacheUpdates';
import type { Change } from '@outbox/change';
import { Outbox } from '@outbox/Outbox';
import { withChanges } from '@outbox/pending';
import { ServerClient } from '@services/client';
import { JsonStore, type StoredItem } from '@storage/JsonStore';
import { createAppStore } from '@store/index';
import { updateRequired } from '@store/slices/appVersion.slice';
import { outboxChanged } from '@store/slices/outbox.slice';
import {
  preferencesChanged,
  type Preferences,
} from '@store/slices/preferences.slice';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { z } from 'zod';
import { Account } from './Account';
import { LocalBook } from './book/LocalBook';
import type { BuildSettings } from './buildSettings';
import { checkInBackground } from './noticeCheck';
import { createQueryClient, inAreas, persistCache } from './queryCache';

const STORED_PREFERENCES: StoredItem<Preferences> = {
  key: 'preferences',
  schema: z.object({
    language: z.enum(['es', 'en']).nullable(),
    notifications: z.boolean(),
  }),
};

/** The app's long-lived parts, wired to the device that was handed in. */
export class Runtime {
  readonly store = createAppStore();
  readonly queryClient = createQueryClient();
  readonly translator = createTranslator();
  /** Outlives a sign-in. */
  readonly phoneData: JsonStore;
  /** Wiped at sign-out. */
  readonly userData: JsonStore;
  readonly client: ServerClient;
  readonly book: LocalBook;
  readonly outbox: Outbox;
  readonly account: Account;

  constructor(
    readonly device: Device,
    readonly settings: BuildSettings,
  ) {
    const { store, queryClient } = this;
    this.phoneData = new JsonStore(device.storage, 'phone/');
    this.userData = new JsonStore(device.storage, 'user/');
    const { phoneData, userData } = this;

    const client = new ServerClient(settings.apiUrl, device, {
      onRenewed: tokens => this.account.keepTokens(tokens),
      onSignInRefused: apiError => this.account.end(apiError.code),
      onNotPermitted: () => this.account.refresh(),
      onUpdateRequired: () => store.dispatch(updateRequired()),
    });
    const book = new LocalBook({
      client,
      store,
      userData,
      onCustomersRemoved: () => this.forgetRemovedCustomers(),
    });
    const outbox = new Outbox({
      device,
      client,
      onChanges: changes => {
        store.dispatch(outboxChanged(changes));
        book.showPending();
      },
      onApplied: change => this.keepApplied(change),
      onStale: areas => this.refresh(areas),
    });
    this.client = client;
    this.book = book;
    this.outbox = outbox;
    this.account = new Account({
      device,
      store,
      client,
      queryClient,
      outbox,
      book,
      phoneData,
      userData,
      onErasure: () => {
        this.forgetRemovedCustomers();
        // The team's notifications name whoever wrote or booked.
        device.notifier.cancelAll().catch(() => {});
      },
      // The language is the phone's. Silence was this user's choice.
      onEnded: () => this.changePreferences({ notifications: true }),
    });
  }

  /** Reads the language, the user and their outbox from the phone. */
  async restore(): Promise<void> {
    await this.applyPreferences(
      (await this.phoneData.read(STORED_PREFERENCES)) ?? {},
    );
    await this.account.restore();
  }

  /** For when the system wakes the closed app. */
  async checkWhileClosed(): Promise<void> {
    await this.restore();
    await checkInBackground(this);
  }

  /** Restores everything and follows the network and the foreground, until stopped. */
  async start(): Promise<Unsubscribe> {
    await this.restore();
    const stopPersisting = await persistCache(this.queryClient, this.userData);
    const stopWatchingNetwork = this.device.connectivity.watch(online => {
      onlineManager.setOnline(online);
      this.catchUpIf(online);
    });
    const foreground = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      this.catchUpIf(state === 'active');
    });
    const stopChecking = this.device.backgroundCheck.register(() =>
      checkInBackground(this),
    );
    return () => {
      stopChecking();
      stopPersisting();
      stopWatchingNetwork();
      foreground.remove();
      this.outbox.close();
      this.client.abortAll();
    };
  }

  /** The screen in front reads again now, and the others when they come forward. */
  async refresh(areas: readonly Area[]): Promise<void> {
    await Promise.all([
      this.queryClient.invalidateQueries(inAreas(areas)),
      areas.includes('account') && this.account.refresh(),
    ]);
  }

  async changePreferences(changes: Partial<Preferences>): Promise<void> {
    await this.applyPreferences(changes);
    await this.phoneData.write(
      STORED_PREFERENCES,
      this.store.getState().preferences,
    );
  }

  private async applyPreferences(changes: Partial<Preferences>): Promise<void> {
    this.store.dispatch(preferencesChanged(changes));
    await this.translator.changeLanguage(
      this.store.getState().preferences.language ??
        languageFor(this.device.locale.languageCode()),
    );
  }

  /** An accepted change moves from the outbox into the phone's copies of the server's data. */
  private async keepApplied(change: Change): Promise<void> {
    const { user } = this.account;
    if (!user) {
      return;
    }
    const viewpoint = { user, customerById: this.book.known.byId };
    applyToCache(this.queryClient, change, viewpoint);
    await this.book.keepApplied(change);
    const [edited = user] = withChanges(
      { kind: 'users' },
      [user],
      [change],
      viewpoint,
    );
    if (edited !== user) {
      await this.account.keepUser(edited);
    }
  }

  /** Cached answers and shared files repeat the details of those who were erased or merged. */
  private forgetRemovedCustomers(): void {
    const naming = inAreas([
      'appointments',
      'customers',
      'inquiries',
      'orders',
    ]);
    this.queryClient.resetQueries({ ...naming, type: 'inactive' });
    this.queryClient.invalidateQueries(naming, { cancelRefetch: false });
    this.device.files.clearCache().catch(() => {});
  }

  private catchUpIf(isBack: boolean): void {
    if (isBack) {
      this.outbox.flush();
      this.account.reportSignOuts();
      this.account.refresh();
    }
  }
}
