import { useEffect, useRef, useState } from "react";

/** A wheel or a keyboard produces no event at the end of a scroll. */
const SCROLL_END_DELAY_MS = 300;

/** Returns whether a list is scrolling, and the function to call for each of its scroll events. */
export function useIsScrolling(): [boolean, () => void] {
  const [isScrolling, setIsScrolling] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function recordScrollEvent(): void {
    setIsScrolling(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setIsScrolling(false), SCROLL_END_DELAY_MS);
  }

  return [isScrolling, recordScrollEvent];
}
