/**
 * Working arrays that one function uses again on every call, since making them costs more than filling
 * them. They hold at least `count` values, of any content, and must not outlive that call.
 */
export function scratch<Arrays>(create: (count: number) => Arrays): (count: number) => Arrays {
  let capacity = 0;
  let arrays = create(capacity);
  return (count) => {
    if (count > capacity) arrays = create((capacity = count));
    return arrays;
  };
}
