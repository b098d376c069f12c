import type { WidgetState } from '@/domain/widget/widgetState';
import type { WidgetService } from '@/services/notificationServices';

export interface FakeWidget extends WidgetService {
  /** Null before the first update. */
  state: WidgetState | null;
  updateCount: number;
}

export function createFakeWidget(): FakeWidget {
  const widget: FakeWidget = {
    state: null,
    updateCount: 0,
    async update(state) {
      widget.state = state;
      widget.updateCount += 1;
    },
  };
  return widget;
}
