/** Reference counts by variable id. */
type Subscriptions = {
  /** Returns a function that removes this subscription; calling it again has no effect. */
  addSubscription: (variableIds: readonly string[]) => () => void;
  isSubscribed: (variableId: string) => boolean;
  getVariableIds: () => string[];
};

export function createSubscriptions(): Subscriptions {
  const referenceCounts = new Map<string, number>();

  function changeCounts(variableIds: readonly string[], difference: number): void {
    for (const variableId of variableIds) {
      const count = (referenceCounts.get(variableId) ?? 0) + difference;
      if (count === 0) referenceCounts.delete(variableId);
      else referenceCounts.set(variableId, count);
    }
  }

  return {
    addSubscription(variableIds) {
      let isActive = true;
      changeCounts(variableIds, 1);
      return () => {
        if (isActive) changeCounts(variableIds, -1);
        isActive = false;
      };
    },
    isSubscribed: (variableId) => referenceCounts.has(variableId),
    getVariableIds: () => [...referenceCounts.keys()],
  };
}
