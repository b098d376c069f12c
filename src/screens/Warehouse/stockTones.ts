import type { StockLevel } from '@/domain/warehouse/stock';
import type { ToneName } from '@/theme/themes';

export const STOCK_TONES: Record<StockLevel, ToneName> = {
  available: 'success',
  low: 'warning',
  none: 'danger',
};
