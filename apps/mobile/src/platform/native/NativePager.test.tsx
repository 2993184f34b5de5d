import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePager } from './NativePager';

const onChangePage = jest.fn();

function buildPager(pageIndex: number) {
  return (
    <NativePager pageIndex={pageIndex} onChangePage={onChangePage}>
      <View key="first" />
      <View key="second" />
    </NativePager>
  );
}

function swipeToPage(position: number) {
  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position } });
}

function spyOnSetPage() {
  const pager = screen.UNSAFE_getByType(PagerView).instance as PagerView;
  return jest.spyOn(pager, 'setPage').mockImplementation();
}

it('reports the page that a swipe selects', () => {
  render(buildPager(0));
  swipeToPage(1);
  expect(onChangePage).toHaveBeenLastCalledWith(1);
});

it('moves the native view when pageIndex changes', () => {
  render(buildPager(0));
  const setPage = spyOnSetPage();
  screen.rerender(buildPager(1));
  expect(setPage).toHaveBeenCalledWith(1);
});

it('does not interrupt the native animation of a swipe', () => {
  render(buildPager(0));
  const setPage = spyOnSetPage();
  swipeToPage(1);
  screen.rerender(buildPager(1));
  expect(setPage).not.toHaveBeenCalled();
});
