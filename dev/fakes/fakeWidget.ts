import type { WidgetState } from '@/domain/widget/widgetState';
import type { WidgetService } from '@/services/notificationServices';

export interface FakeWidget extends WidgetService {
  /** Null before the first update. */
  state: WidgetState | null;
}

export function createFakeWidget(): FakeWidget {
  const widget: FakeWidget = {
    state: null,
    async update(state) {
      widget.state = state;
    },
  };
  return widget;
}
