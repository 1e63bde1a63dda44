import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/** A mutation whose result is written into a cached query, so that the change shows without a refetch. */
export function useCacheMutation<Data, Variables, Result>(
  queryKey: QueryKey,
  sendRequest: (variables: Variables) => Promise<Result>,
  updateData: (
    data: Data | undefined,
    result: Result,
    variables: Variables,
  ) => Data,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    async onSuccess(result, variables) {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData<Data>(queryKey, data =>
        updateData(data, result, variables),
      );
    },
    onSettled() {
      // Also after a failure: the request may have succeeded with its response lost.
      void queryClient.invalidateQueries({queryKey});
    },
  });
}

export function upsertById<Item extends {id: string}>(
  items: Item[] = [],
  item: Item,
): Item[] {
  return items.some(({id}) => id === item.id)
    ? items.map(existing => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function removeById<Item extends {id: string}>(
  items: Item[] = [],
  _result: void,
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}
