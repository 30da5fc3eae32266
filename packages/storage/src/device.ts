import type { PageShape, Task } from '@stagecue/models';

/** A file that the operator chose, still outside the app's storage. */
export interface PickedFile {
  name: string;
  size: number | null;
  copyTo(path: string, task: Task): Promise<void>;
  /** Frees the picker's own copy, where it made one. */
  discard(): void;
}

/** Random access to one file, so that a 2 GB recording is never in memory. */
export interface FileReader {
  size: number;
  /** Returns fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Paths are relative and ASCII. Writing creates the folders on the way. */
export interface FileStore {
  /** Null when there is no such file. */
  open(path: string): Promise<FileReader | null>;
  /** Names of the folder's entries; none when it is absent. */
  list(folder: string): Promise<string[]>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves one file, replacing what is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  sha256(path: string, task?: Task): Promise<string>;
  freeBytes(): Promise<number>;
}

export interface SqlConnection {
  query(sql: string, parameters: readonly unknown[]): Promise<unknown[]>;
}

export interface ZipEntry {
  name: string;
  /** What the archive claims. */
  size: number;
  extractTo(path: string, task: Task): Promise<void>;
}

export interface Zip {
  /** Writes a flat archive whose entries take the files' own names. */
  pack(paths: string[], archivePath: string, task: Task): Promise<void>;
  /** The files in an archive, without its folders. */
  entries(archivePath: string): Promise<ZipEntry[]>;
}

/** Everything that storage needs from a phone or a browser. */
export interface StorageDevice {
  openSql(name: string): Promise<SqlConnection>;
  files: FileStore;
  zip: Zip;
  newId(): string;
  /** Loads a stored file into a player that never sounds; rejects if it cannot. */
  probeAudio(path: string): Promise<void>;
  /** Writes `1.pdf`, `2.pdf` and so on into `folder`. Rejects with a Refusal that names the cause. */
  splitScript(path: string, folder: string, task: Task): Promise<PageShape[]>;
}
