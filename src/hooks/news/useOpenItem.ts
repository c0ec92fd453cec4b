import type { InsiderItem } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function getItemPath(item: InsiderItem): string {
  return `news/${item.id}`;
}

/** Returns a function that opens an item, or the paywall when the item is locked. */
export function useOpenItem(): (item: InsiderItem) => void {
  const navigation = useAppNavigation();
  return item =>
    item.locked
      ? navigation.navigate('Paywall', { nextPath: `/${getItemPath(item)}` })
      : navigation.navigate('InsiderItem', { itemId: item.id });
}
