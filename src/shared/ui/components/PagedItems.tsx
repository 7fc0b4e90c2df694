import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface Props<Item> {
  items: readonly Item[];
  initialCount?: number;
  renderItem(item: Item, index: number): ReactNode;
}

const PAGE_SIZE = 30;

/** Renders the first items of a section that sits inside another scroller, and more on request. */
export function PagedItems<Item>({ items, initialCount = 12, renderItem }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item, index)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore', { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
