import { startOfMinute } from 'date-fns';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

const getCurrentMinute = () => startOfMinute(new Date()).getTime();

/** Returns the current minute as a Date. It updates every minute and when the app resumes. */
export function useNow() {
  const [minute, setMinute] = useState(getCurrentMinute);

  useEffect(() => {
    let timer;
    function updateMinute() {
      setMinute(getCurrentMinute());
      clearTimeout(timer);
      timer = setTimeout(updateMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    updateMinute();
    const subscription = AppState.addEventListener('change', updateMinute);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return useMemo(() => new Date(minute), [minute]);
}
