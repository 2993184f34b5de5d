import { memoizeByArguments } from './memoize';

it('computes once for equal arguments', () => {
  const compute = jest.fn((first: string, second: number) => `${first}${second}`);
  const memoized = memoizeByArguments(compute);
  memoized('a', 1);
  memoized('a', 1);
  expect(compute).toHaveBeenCalledTimes(1);
});

it('tells apart arguments that join to the same text', () => {
  const getFirst = memoizeByArguments((first: string, _second: string) => first);
  expect([getFirst('a b', 'c'), getFirst('a', 'b c')]).toEqual(['a b', 'a']);
});

it('computes again after the cache has filled', () => {
  const compute = jest.fn((value: number) => value);
  const memoized = memoizeByArguments(compute);
  for (let value = 0; value <= 20_000; value++) memoized(value);
  compute.mockClear();
  memoized(0);
  expect(compute).toHaveBeenCalledTimes(1);
});
