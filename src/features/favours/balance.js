import Big from 'big.js';

/**
 * Returns `{given, received}`, each as `{count, value}`. A favour without a value only counts.
 *
 * @param {Array<{direction: string, value: ?string}>} favours
 */
export function calculateBalance(favours) {
  const summarizeDirection = (direction) => {
    const matches = favours.filter((favour) => favour.direction === direction);
    const value = matches.reduce((sum, favour) => sum.plus(favour.value ?? 0), Big(0));
    return { count: matches.length, value: value.toFixed() };
  };
  return { given: summarizeDirection('given'), received: summarizeDirection('received') };
}

export function isBalanceEmpty(balance) {
  return !balance || balance.given.count + balance.received.count === 0;
}

export function describeBalance({ given, received }) {
  const difference = given.count - received.count;
  if (difference === 0) {
    return 'Even';
  }
  return `${Math.abs(difference)} more ${difference > 0 ? 'given' : 'received'}`;
}

/** Names its own direction, because the value can lean the other way than the number. */
export function describeValueBalance({ given, received }, formatValue) {
  const difference = Big(given.value).minus(received.value);
  if (difference.eq(0)) {
    return null;
  }
  return `${formatValue(difference.abs().toFixed())} more ${difference.gt(0) ? 'given' : 'received'}`;
}
