/*
 * A condition on an item's keys. `write(prefix)` gives it as a PostgreSQL text
 * query, and `count` is the most items that can meet it. Null is met by none.
 */
import sumBy from 'lodash/sumBy.js';

export const hasKey = (key, count) => ({
  count,
  write: (prefix) => `'${prefix}${key}'`,
});

/** The index answers this by reading every key that starts so, which makes it `costly`. */
export const hasKeyStarting = (start, count) => ({
  count,
  costly: true,
  write: (prefix) => `'${prefix}${start}':*`,
});

const joinedBy = (operator, parts, count) =>
  parts.length === 1
    ? parts[0]
    : {
        count,
        costly: parts.some(({ costly }) => costly),
        write: (prefix) =>
          `(${parts.map((part) => part.write(prefix)).join(operator)})`,
      };

export function anyOf(conditions) {
  const parts = conditions.filter(Boolean);
  return parts.length > 0 ? joinedBy('|', parts, sumBy(parts, 'count')) : null;
}

const rarestFirst = (parts) => parts.toSorted((a, b) => a.count - b.count);

export function allOf(conditions) {
  if (conditions.length === 0 || conditions.includes(null)) return null;
  const parts = rarestFirst([...new Set(conditions)]);
  return joinedBy('&', parts, parts[0].count);
}

const MOST_NARROWING = 3;

/** Like `allOf`, but with only the few conditions that are worth asking the index. */
export function narrowestOf(conditions) {
  if (conditions.includes(null)) return null;
  const parts = rarestFirst([...new Set(conditions)]);
  const cheap = parts.filter(({ costly }, index) => !costly || index === 0);
  return allOf(cheap.slice(0, MOST_NARROWING));
}
