import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import type { LucideIcon } from 'lucide-react-native';
import type { Rect } from '@/document/geometry';

export interface ToastRequest {
  message: string;
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export interface DialogRequest {
  title: string;
  message: string;
  /** A cancel button follows these. */
  actions: { id: string; label: string; variant?: 'primary' | 'secondary' | 'danger' | 'accent' }[];
  cancelLabel?: string;
}

export interface PromptRequest {
  title: string;
  label: string;
  initialValue: string;
  maxLength: number;
  confirmLabel: string;
}

export interface MenuItem {
  label: string;
  icon?: LucideIcon;
  /** Muted text at the end of the row. */
  detail?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuRequest {
  /** In window coordinates. */
  anchor: Rect;
  items: MenuItem[];
}

type Overlay =
  | { kind: 'dialog'; request: DialogRequest }
  | { kind: 'prompt'; request: PromptRequest }
  | { kind: 'menu'; request: MenuRequest };

export interface FeedbackStore {
  toast$: ObservablePrimitive<ToastRequest | null>;
  /** Toasts show this far above the window's bottom edge or, for null, at its top. */
  toastInset$: ObservablePrimitive<{ bottom: number } | null>;
  overlay$: ObservablePrimitive<Overlay | null>;
  showToast(request: ToastRequest): void;
  dismissToast(): void;
  /** Resolves with the chosen action's id, or null when cancelled. */
  showDialog(request: DialogRequest): Promise<string | null>;
  /** Resolves with the trimmed, non-empty text, or null when cancelled. */
  showPrompt(request: PromptRequest): Promise<string | null>;
  showMenu(request: MenuRequest): void;
  closeOverlay(result: string | null): void;
}

/** Holds the one toast and the one dialog or menu that are on screen. */
export function createFeedbackStore(): FeedbackStore {
  const toast$ = observablePrimitive<ToastRequest | null>(null);
  const overlay$ = observablePrimitive<Overlay | null>(null);
  let resolveOverlay: ((result: string | null) => void) | undefined;

  function showOverlay(overlay: Overlay): Promise<string | null> {
    resolveOverlay?.(null);
    overlay$.set(overlay);
    return new Promise((resolve) => {
      resolveOverlay = resolve;
    });
  }

  return {
    toast$,
    toastInset$: observablePrimitive<{ bottom: number } | null>(null),
    overlay$,
    showToast: (request) => toast$.set(request),
    dismissToast: () => toast$.set(null),
    showDialog: (request) => showOverlay({ kind: 'dialog', request }),
    showPrompt: (request) => showOverlay({ kind: 'prompt', request }),
    showMenu: (request) => void showOverlay({ kind: 'menu', request }),
    closeOverlay(result) {
      overlay$.set(null);
      resolveOverlay?.(result);
    },
  };
}
