import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  tone: 'info' | 'good' | 'bad';
}

const MAX_TOASTS = 3;
let nextId = 0;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(message: string, tone: Toast['tone'] = 'info'): void {
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts, { id: nextId++, message, tone }].slice(-MAX_TOASTS) }));
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
