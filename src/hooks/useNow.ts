import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device';
import { SECOND_MS } from '../utils/time';

/** The device's time, updated on each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateTime() {
      clearTimeout(timer);
      setNow(clock.now());
      timer = setTimeout(updateTime, intervalMs - (clock.now() % intervalMs));
    }
    updateTime();
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
