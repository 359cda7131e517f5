const without = (list, ...others) =>
  list.filter((entry) => !others.some((other) => other.includes(entry)));

/**
 * The member turned `basis` into `mine`, while elsewhere it became `fresh`. Gives the
 * list with what both added and removed, in the member's order if they changed it.
 */
export function mergeLists({ fresh, mine = fresh, basis = fresh }) {
  const [added, removed] = [without(mine, basis), without(basis, mine)];
  const keptOrder = [...without(basis, removed), ...added].every(
    (entry, index) => entry === mine[index],
  );
  return keptOrder
    ? [...without(fresh, removed), ...without(added, fresh)]
    : [...without(mine, without(basis, fresh)), ...without(fresh, basis, mine)];
}
