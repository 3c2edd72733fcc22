import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

/** The number of rows to load, and a function that raises it by a page. */
export function useRowLimit(): [limit: number, showMore: () => void] {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  return [limit, () => setLimit(limit + PAGE_SIZE)];
}

interface RecentListProps<Item> {
  title: string;
  emptyMessage: string;
  query: ComponentProps<typeof QueryState<{ items: Item[]; hasMore: boolean }>>['query'];
  renderRow: (item: Item) => ReactElement;
  onShowMore: () => void;
}

/** A titled card of the newest visits or trips, with "Show more" while there are older ones. */
export function RecentList<Item>(props: RecentListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState query={props.query} skeletonHeights={[200]}>
      {({ items, hasMore }) => (
        <ListGroup title={props.title}>
          {items.length === 0 && <ListRow title={props.emptyMessage} />}
          {items.map(props.renderRow)}
          {hasMore && (
            <Button variant="link" label={t('library.showMore')} onPress={props.onShowMore} />
          )}
        </ListGroup>
      )}
    </QueryState>
  );
}
