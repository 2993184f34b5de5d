import type { ReactElement } from 'react';

// The library's types predate React 18, which stopped adding `children` to every component.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- must match the declaration
  interface IPropsSwipeRow<T> {
    children: [hiddenContent: ReactElement, visibleContent: ReactElement];
  }
}
