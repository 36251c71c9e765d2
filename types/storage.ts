// Where the phone keeps things. Every method rejects when it fails: null only ever means "not there".
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Values in the order of their keys. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** One value is written whole or not at all. Nothing is promised across several. */
  set(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Cipher {
  /** `label` is authenticated with the text, so a value can't be moved to another key. */
  seal(text: string, label: string): Promise<string>;
  open(sealed: string, label: string): Promise<string>;
}

export interface Cryptography {
  uuid(): string;
  /** SHA-256, in lower-case hex. */
  digest(text: string): Promise<string>;
  newKey(): Promise<string>;
  cipher(key: string): Promise<Cipher>;
}
