import { bulkStore } from './bulkStore';
import { Folder } from './folder';
import { emptyWhenMissing } from './keyValue';
import { queueStore } from './queueStore';

/** Everything that one account keeps on this device. */
export interface AccountFolders {
  queue: Folder;
  bulk: Folder;
}

export function accountFolders(userId: string): AccountFolders {
  const prefix = `account/${userId}/`;
  return {
    queue: new Folder(queueStore, prefix),
    bulk: new Folder(emptyWhenMissing(bulkStore), prefix),
  };
}
