import { create } from 'zustand';

interface Toast {
  id: number;
  message: string;
  tone: 'info' | 'good' | 'bad';
}

let nextId = 0;

const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function useCurrentToast(): Toast | undefined {
  return useToasts(({ toasts }) => toasts[0]);
}

/** One shows at a time. It takes the place of any other, but waits its turn behind a failure. */
export function showToast(message: string, tone: Toast['tone'] = 'info'): void {
  useToasts.setState(({ toasts }) => {
    const failures = toasts.filter((toast) => toast.tone === 'bad' && toast.message !== message);
    return { toasts: [...failures, { id: nextId++, message, tone }] };
  });
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
