import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/** Holds back any way of leaving the screen (button, gesture, Android's back) until the user decides. */
export function useLeaveGuard(guarded: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(guarded, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    /** Call before leaving on the user's behalf, as after Save. */
    release() {
      released.current = true;
    },
  };
}
