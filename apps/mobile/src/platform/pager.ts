import type { ReactElement } from 'react';

/** Pages that are swiped sideways. The pager fills its parent, and each page fills the pager. */
export interface PagerProps {
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
  children: ReactElement[];
}
