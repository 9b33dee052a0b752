import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

/** Each method rejects when the underlying store is unavailable. */
export type StringStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type FetchFunction = (input: string | Request, init?: RequestInit) => Promise<Response>;

/** iOS reports `inactive` during system prompts and in the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

/** Describes the default network only, so it selects messages and never blocks a request. */
export type NetworkState = { hasLocalNetwork: boolean };

export type FilePickResult =
  | { status: 'picked'; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'unreadable' };

export type FileAccess = {
  /** Reads the chosen file as UTF-8 and deletes the picker's copy of it. */
  pickTextFile: (maxByteCount: number) => Promise<FilePickResult>;
  /** Opens the system share sheet. Rejects if the file cannot be written or shared. */
  shareCsvFile: (fileName: string, text: string) => Promise<void>;
  deleteTemporaryFiles: () => Promise<void>;
};

/** Everything that an entry point injects. */
export type Dependencies = {
  /** Keys must match `[\w.-]+` and cannot be listed. */
  secureStore: StringStore;
  keyValueStore: StringStore;
  fetch: FetchFunction;
  appStatusStore: ReadonlyStore<AppStatus>;
  networkStore: ReadonlyStore<NetworkState>;
  files: FileAccess;
  createId: () => string;
};
