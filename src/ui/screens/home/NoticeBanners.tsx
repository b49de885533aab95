import { groupBy } from '../../../domain/collections';
import type { CurrencyCode } from '../../../domain/money';
import type { Notice } from '../../../domain/notice';
import { formatNotices } from '../../../format/notice-text';
import { selectAccountData } from '../../../state/app-state';
import { dismissNotices } from '../../../state/covers';
import { Banner } from '../../components/Banner';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';

/** Shows one banner for each kind of notice, however many notices there are. */
export function NoticeBanners({ currency }: { currency: CurrencyCode }) {
  const app = useApp();
  const notices = useAppState((state) => selectAccountData(state).notices);
  const { save } = useSave();
  const dismissGroup = (group: Notice[]) => {
    const dealIds = group.map(({ dealId }) => dealId);
    save(() => dismissNotices(app, dealIds));
  };
  return [...groupBy(notices, ({ kind }) => kind)].map(([kind, group]) => (
    <Banner
      key={kind}
      status="info"
      {...formatNotices(kind, group, currency)}
      onDismiss={() => dismissGroup(group)}
    />
  ));
}
