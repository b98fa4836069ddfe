import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from './ServicesContext';

export type StoredValue<Value> = {
  value: Value;
  /** Null removes the key. */
  setValue: (value: Value) => void;
  isLoaded: boolean;
  /** True if the last write failed. `value` then lasts only until the app restarts. */
  hasWriteFailed: boolean;
};

/**
 * A JSON value that stays on this device, shared by every component that uses `key`.
 * `value` is `defaultValue` while loading and when nothing readable is stored.
 */
export function useStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['storedValue', key];

  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () => JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null,
    staleTime: Infinity,
  });

  const { mutate, isError } = useMutation({
    mutationFn: (value: Value) =>
      value === null ? storage.removeItems([key]) : storage.setItem(key, JSON.stringify(value)),
  });

  function setValue(value: Value): void {
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, value);
    mutate(value);
  }

  return { value: data ?? defaultValue, setValue, isLoaded: !isPending, hasWriteFailed: isError };
}
