import type { SecureStorage } from '@device/types';
import { signedInSchema } from '@guaya/domain';
import type { Tokens } from '@services/client';
import { deserialize, serialize, type Format } from '@storage/formats';
import { z } from 'zod';
import { withMutex } from './withMutex';

const contentsSchema = z.object({
  current: signedInSchema.omit({ user: true }).nullable(),
  /** Refresh tokens of sign-outs that the server has yet to hear of. */
  retired: z.array(z.string()),
});
type Contents = z.output<typeof contentsSchema>;

const FORMAT: Format<Contents> = {
  schema: contentsSchema,
  migrations: [current => ({ current, retired: [] })],
};

/** What the keychain holds. */
export class StoredTokens {
  constructor(private readonly keychain: SecureStorage) {}

  async read(): Promise<Contents> {
    return (
      deserialize(FORMAT, await this.keychain.read()) ?? {
        current: null,
        retired: [],
      }
    );
  }

  setCurrent(current: Tokens | null): Promise<void> {
    return this.change(({ retired }) => ({ current, retired }));
  }

  retire(refreshToken: string): Promise<void> {
    return this.change(({ retired }) => ({
      current: null,
      retired: [...retired, refreshToken],
    }));
  }

  forgetRetired(refreshToken: string): Promise<void> {
    return this.change(({ current, retired }) => ({
      current,
      retired: retired.filter(other => other !== refreshToken),
    }));
  }

  private readonly change = withMutex(
    async (edit: (contents: Contents) => Contents): Promise<void> => {
      const contents = edit(await this.read());
      await (contents.current || contents.retired.length > 0
        ? this.keychain.write(serialize(FORMAT, contents))
        : this.keychain.clear());
    },
  );
}
