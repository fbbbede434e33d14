import { z } from 'zod';
import type { Services } from '../../services/services';
import { FORMAT_VERSION, type StorageFormat } from './storage-format';

/** Android writes an AsyncStorage value over about 2 MB and then cannot read it. */
const MAX_VALUE_BYTES = 1_900_000;

/** `recovered`: the value was corrupt and has been copied to a recovery key. */
export type ReadStatus = 'pending' | 'loaded' | 'recovered' | 'failed' | 'newerVersion';
/** `blocked`: the stored value has not been read, so writing would destroy it. */
export type WriteResult = 'written' | 'blocked' | 'tooLarge' | 'failed';

export interface StorageAdapter<State> {
  /** Never rejects. Resolves to null when there is nothing to restore; `getReadStatus` tells why. */
  readState: () => Promise<State | null>;
  /** Never rejects. Writes run in the order of the calls. */
  writeState: (state: State) => Promise<WriteResult>;
  /** Removes the stored value, which also lifts a write block. */
  removeState: () => Promise<void>;
  getReadStatus: () => ReadStatus;
  getLastWrite: () => Promise<WriteResult>;
}

const versionSchema = z.object({ version: z.int().positive() });

export function isWritable(status: ReadStatus): boolean {
  return status === 'loaded' || status === 'recovered';
}

/**
 * The storage engine under redux-persist, which on its own overwrites a value that it could not read
 * and reports a failed write as a success.
 */
export function createStorageAdapter<State>(
  { key, encode, decode }: StorageFormat<State>,
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  onWrite?: (result: WriteResult) => void,
): StorageAdapter<State> {
  let readStatus: ReadStatus = 'pending';
  let storedText: string | null = null;
  let lastWrite = Promise.resolve<WriteResult>('written');

  async function decodeText(text: string): Promise<{ status: ReadStatus; state: State | null }> {
    try {
      const document: unknown = JSON.parse(text);
      const isNewer = versionSchema.parse(document).version > FORMAT_VERSION;
      return isNewer
        ? { status: 'newerVersion', state: null }
        : { status: 'loaded', state: decode(document) };
    } catch {
      await storage.setItem(`${key}:recovery:${clock.getNow()}`, text);
      return { status: 'recovered', state: null };
    }
  }

  async function readState(): Promise<State | null> {
    try {
      storedText = await storage.getItem(key);
      const decoded = storedText === null ? null : await decodeText(storedText);
      readStatus = decoded?.status ?? 'loaded';
      return decoded?.state ?? null;
    } catch {
      readStatus = 'failed';
      return null;
    }
  }

  async function writeText(text: string): Promise<WriteResult> {
    if (text === storedText) {
      return 'written';
    }
    if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
      return 'tooLarge';
    }
    try {
      await storage.setItem(key, text);
      storedText = text;
      return 'written';
    } catch {
      storedText = null;
      return 'failed';
    }
  }

  function writeState(state: State): Promise<WriteResult> {
    lastWrite = isWritable(readStatus)
      ? lastWrite.then(() => writeText(JSON.stringify({ version: FORMAT_VERSION, ...encode(state) })))
      : Promise.resolve('blocked');
    void lastWrite.then(onWrite);
    return lastWrite;
  }

  async function removeState(): Promise<void> {
    await lastWrite;
    await storage.removeItem(key);
    storedText = null;
    readStatus = 'loaded';
  }

  return {
    readState,
    writeState,
    removeState,
    getReadStatus: () => readStatus,
    getLastWrite: () => lastWrite,
  };
}
