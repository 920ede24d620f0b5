import { memoize } from './memoize';

describe('memoize', () => {
  it('computes a result once, even if it is undefined', () => {
    const compute = jest.fn();
    const getResult = memoize(compute);
    getResult('rice');

    getResult('rice');

    expect(compute).toHaveBeenCalledTimes(1);
  });

  it('clears a full cache', () => {
    const getResult = memoize((key) => ({ key }));
    const firstResult = getResult('rice');
    getResult('x'.repeat(100_000));
    getResult('milk');

    const secondResult = getResult('rice');

    expect(secondResult).not.toBe(firstResult);
  });
});
