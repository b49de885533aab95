import { upsertBy } from '../collections';
import type { Cover } from '../cover/cover';
import type { Notice } from '../notice';
import type { AccountData } from '../stored-data';

export function addNotices(data: AccountData, notices: readonly Notice[]): AccountData {
  if (notices.length === 0) return data;
  return { ...data, notices: upsertBy(data.notices, notices, (notice) => notice.dealId) };
}

export function removeNotices(data: AccountData, dealIds: readonly string[]): AccountData {
  const removedIds = new Set(dealIds);
  const notices = data.notices.filter((notice) => !removedIds.has(notice.dealId));
  return notices.length === data.notices.length ? data : { ...data, notices };
}

export function createReleaseNotice({ dealId, amount, position }: Cover): Notice {
  return { kind: 'coverReleased', dealId, marketName: position.name, amount };
}
