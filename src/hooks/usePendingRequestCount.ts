import { usePendingRequests } from './usePendingRequests';

export function usePendingRequestCount(): number {
  return usePendingRequests().requests.length;
}
