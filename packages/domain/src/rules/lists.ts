/** Returns the list with the item at index moved by offset. A move past either end changes nothing. */
export function moveItem<Item>(items: Item[], index: number, offset: number): Item[] {
  const targetIndex = index + offset;
  if (targetIndex < 0 || targetIndex >= items.length) return items;
  const movedItems = [...items];
  movedItems.splice(targetIndex, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

export function replaceItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_item, currentIndex) => currentIndex !== index);
}

/** Removes the item if the list has it, and otherwise appends it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((current) => current !== item) : [...items, item];
}
