import type { Item } from '../schemas/equipment';

const LOW_STOCK_FRACTION = 0.25;

export type StockLevel = 'available' | 'low' | 'none';

export function calculateAvailableFraction({ stockAvailable, stockTotal }: Item): number {
  return stockTotal > 0 ? stockAvailable / stockTotal : 0;
}

export function getStockLevel(item: Item): StockLevel {
  if (item.stockAvailable <= 0) return 'none';
  return item.stockAvailable <= item.stockTotal * LOW_STOCK_FRACTION ? 'low' : 'available';
}
