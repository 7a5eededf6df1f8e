import { useState } from "react";

/** Returns [runAction, isPending], so a control can be disabled until its async action settles. */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);

  function runAction() {
    setIsPending(true);
    action().finally(() => setIsPending(false));
  }

  return [runAction, isPending];
}
