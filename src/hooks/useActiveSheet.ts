import { useEffect, useState } from "react";

import { durations } from "@/config/theme";

export interface ActiveSheet<Name> {
  activeSheet: Name | null;
  openSheet: (name: Name) => void;
  closeSheet: () => void;
}

/** Shows one sheet at a time. The next opens after the last has closed, because iOS drops a modal before that. */
export function useActiveSheet<Name extends string>(): ActiveSheet<Name> {
  const [activeSheet, setActiveSheet] = useState<Name | null>(null);
  const [queuedSheet, setQueuedSheet] = useState<Name | null>(null);

  useEffect(() => {
    if (queuedSheet === null) return;
    const timer = setTimeout(() => {
      setActiveSheet(queuedSheet);
      setQueuedSheet(null);
    }, durations.base + durations.fast);
    return () => clearTimeout(timer);
  }, [queuedSheet]);

  function openSheet(name: Name): void {
    if (activeSheet === null && queuedSheet === null) {
      setActiveSheet(name);
    } else {
      setActiveSheet(null);
      setQueuedSheet(name);
    }
  }

  return { activeSheet, openSheet, closeSheet: () => setActiveSheet(null) };
}
