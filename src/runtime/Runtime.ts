import type { Device, Unsubscribe } from '@device/types';
import { createTranslator } from '@i18n/index';
import { languageFor } from '@i18n/languages';
import { ServerClient } from '@services/client';
import { createAppStore } from '@store/index';
import { preferencesChanged, type Preferences } from '@store/preferences.slice';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { Account } from './Account';
import { LocalBook } from './book/LocalBook';
import type { BuildSettings } from './buildSettings';
import { checkInBackground } from './noticeCheck';
import { Outbox } from './outbox/Outbox';
import { cachePersistence, createQueryClient } from './queryCache';
import { Shelf } from './shelf';

/** The app's long-lived parts, wired to the device that was handed in. */
export class Runtime {
  readonly store = createAppStore();
  readonly queryClient = createQueryClient();
  readonly translator = createTranslator();
  readonly account: Account = new Account(this);
  readonly book: LocalBook = new LocalBook(this);
  /** Outlives a sign-in. */
  readonly phoneData: Shelf;
  /** Wiped at sign-out, and when the user loses a permission. */
  readonly userData: Shelf;
  readonly client: ServerClient;
  readonly outbox: Outbox;

  constructor(
    readonly device: Device,
    readonly settings: BuildSettings,
  ) {
    this.phoneData = new Shelf(device.storage, 'phone/');
    this.userData = new Shelf(device.storage, 'user/');
    this.client = new ServerClient(settings.apiUrl, device, {
      onRenewed: tokens => this.account.keepTokens(tokens),
      onSignInRefused: failure => this.account.end(failure.code),
      onNotPermitted: () => this.account.refresh(),
    });
    this.outbox = new Outbox({
      device,
      client: this.client,
      store: this.store,
      onAnswered: kinds => {
        this.refreshReads();
        if (kinds.includes('profile') || kinds.includes('workshop')) {
          this.account.refresh();
        }
      },
    });
  }

  /** Reads the language, the user and their outbox from the phone. */
  async restore(): Promise<void> {
    await this.applyPreferences(
      (await this.phoneData.read<Preferences>('preferences')) ?? {},
    );
    await this.account.restore();
  }

  /** Restores everything and follows the network and the foreground, until stopped. */
  async start(): Promise<Unsubscribe> {
    const persistence = cachePersistence(this.queryClient, this.userData);
    await this.restore();
    await persistQueryClientRestore(persistence);

    const stopPersisting = persistQueryClientSubscribe(persistence);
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
  refreshReads(): Promise<void> {
    return this.queryClient.invalidateQueries();
  }

  async changePreferences(changes: Partial<Preferences>): Promise<void> {
    await this.applyPreferences(changes);
    await this.phoneData.write(
      'preferences',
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

  private catchUpIf(isBack: boolean): void {
    if (isBack) {
      this.outbox.flush();
      this.account.refresh();
    }
  }
}
