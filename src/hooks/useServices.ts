import type { Services } from '../services/Services';
import { useRuntime } from './useRuntime';

export function useServices(): Services {
  return useRuntime().services;
}
