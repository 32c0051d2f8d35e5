import { create } from 'zustand';
import { ApiError } from '@/services/api/apiError';
import type { MediaShelf } from '@/services/media/mediaSource';
import { saveFiles } from '@/services/media/saveFiles';
import type { Folder } from '@/services/storage/folder';
import { useConnectionStore } from './connection';

/** Only this is stored. Whether it is ready is read from the files, which a browser may evict. */
export interface DownloadOrder {
  id: string;
  title: string;
  keys: string[];
}

export interface Download extends DownloadOrder {
  status: 'downloading' | 'stopped' | 'ready';
  filesHeld: number;
  bytes: number;
  /** Why it stopped. */
  failure: unknown;
}

interface OpenDownloads {
  folder: Folder;
  shelf: MediaShelf;
  jobs: Map<string, AbortController>;
  /** Fetching and tidying take turns, so that tidying can't take a file just counted as held. */
  turns: Promise<unknown>;
  stopWatching: () => void;
}

/** Longer than Undo is on offer. */
const TIDY_AFTER_MS = 8000;

export const useDownloadsStore = create<{ downloads: Download[] }>(() => ({ downloads: [] }));

let opened: OpenDownloads | null = null;

function change(id: string, edit: (download: Download) => Partial<Download>): void {
  useDownloadsStore.setState(({ downloads }) => ({
    downloads: downloads.map((held) => (held.id === id ? { ...held, ...edit(held) } : held)),
  }));
}

function fetchInTurn(account: OpenDownloads, order: DownloadOrder): void {
  const job = new AbortController();
  account.jobs.get(order.id)?.abort();
  account.jobs.set(order.id, job);
  const fresh: Download = {
    ...order,
    ...{ status: 'downloading', filesHeld: 0, bytes: 0, failure: null },
  };
  useDownloadsStore.setState(({ downloads }) => ({
    downloads: [...downloads.filter(({ id }) => id !== order.id), fresh],
  }));

  const report = (edit: (download: Download) => Partial<Download>): void => {
    if (!job.signal.aborted) change(order.id, edit);
  };
  const countFile = (size: number): void =>
    report(({ filesHeld, bytes }) => ({ filesHeld: filesHeld + 1, bytes: bytes + size }));
  account.turns = account.turns
    .then(() => saveFiles(account.shelf, order.keys, job.signal, countFile))
    .then(
      () => report(() => ({ status: 'ready' })),
      (failure: unknown) => report(() => ({ status: 'stopped', failure })),
    );
}

async function storedOrders({ folder }: Pick<OpenDownloads, 'folder'>): Promise<DownloadOrder[]> {
  return (await folder.readAll<DownloadOrder>()).flatMap(([, order]) =>
    Array.isArray(order?.keys) ? order : [],
  );
}

function tidy(account: OpenDownloads): void {
  account.turns = account.turns
    .then(async () => {
      const orders = await storedOrders(account);
      if (account === opened)
        await account.shelf.keepOnly(new Set(orders.flatMap(({ keys }) => keys)));
    })
    // Files left over are tried again at the next start.
    .catch(() => undefined);
}

/** True when it stopped for want of a connection, and so picks up by itself. */
export function isWaitingForSignal({ status, failure }: Download): boolean {
  return status === 'stopped' && failure instanceof ApiError && !failure.isRefusal;
}

export async function openDownloads(folder: Folder, shelf: MediaShelf): Promise<void> {
  const orders = await storedOrders({ folder });
  const account: OpenDownloads = {
    ...{ folder, shelf, jobs: new Map(), turns: Promise.resolve() },
    stopWatching: useConnectionStore.subscribe((state, before) => {
      if (state.syncs === before.syncs) return;
      const { downloads } = useDownloadsStore.getState();
      downloads.filter(isWaitingForSignal).forEach((download) => fetchInTurn(account, download));
    }),
  };
  opened = account;
  orders.forEach((order) => fetchInTurn(account, order));
  tidy(account);
}

/** Resolves once nothing more can be written to the shelf. */
export async function closeDownloads(): Promise<void> {
  const account = opened;
  opened = null;
  account?.stopWatching();
  account?.jobs.forEach((job) => job.abort());
  useDownloadsStore.setState({ downloads: [] });
  await account?.turns;
}

/** Starts, resumes or replaces a download. Files that are already held aren't fetched again. */
export async function startDownload({ id, title, keys }: DownloadOrder): Promise<void> {
  const account = opened;
  await account?.folder.write(id, { id, title, keys });
  if (!account || account !== opened) return;
  fetchInTurn(account, { id, title, keys });
  tidy(account);
}

/** Cancels or removes it. Files that another download shares stay. */
export async function removeDownload(id: string): Promise<void> {
  const account = opened;
  if (!account) return;
  await account.folder.remove(id);
  account.jobs.get(id)?.abort();
  useDownloadsStore.setState(({ downloads }) => ({
    downloads: downloads.filter((download) => download.id !== id),
  }));
  setTimeout(() => tidy(account), TIDY_AFTER_MS);
}
