import { useEffect, useState } from 'react';

const TYPING_PAUSE = 200;

/** Follows typed text after a short pause, so that the server is not asked at every key. */
export function useAfterTyping(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(typed), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [typed]);
  return settled.trim();
}
