import { create } from 'zustand';
import { IDLE, type SyncStatus } from '../services/sync/syncer';

export const useSync = create<SyncStatus>(() => IDLE);
