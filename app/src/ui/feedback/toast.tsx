import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { movesStepByStep, onUndoKey } from '../../platform/assistance';
import type { Action } from '../buttons';
import { Text } from '../text';
import { DARK, FLOATING_SHADOW, LIGHT, RADIUS, space, TARGET } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from '../touchable';
import { useAnnouncement } from './use-announcement';

type ShowToast = (message: string, action?: Action) => void;

const SHOWN_MS = { plain: 4000, withAction: 8000, extension: 30_000 };
/** Clears the tab bar. */
const LEAST_LIFT = 76;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast needs a UiProvider');
});

export const useToast = (): ShowToast => use(ToastContext);

const FloorContext = createContext<(height: number) => void>(() => {});

/** Keeps toasts off the lowest `height` of the window. */
export function useToastsAbove(height: number): void {
  const setFloor = use(FloorContext);
  useEffect(() => {
    if (height === 0) return;
    setFloor(height);
    return () => setFloor(0);
  }, [height, setFloor]);
}

interface Shown {
  /** Tells two toasts with the same words apart, so that the second is announced too. */
  serial: number;
  message: string;
  action?: Action;
}

function Toast({ message, action, onDone }: Shown & { onDone(): void }): ReactElement {
  const inverse = useColors() === DARK ? LIGHT : DARK;
  const [isFocused, setFocused] = useState(false);
  const [isExtended, setExtended] = useState(false);
  function act(): void {
    onDone();
    action?.onPress();
  }
  const actByKey = useEffectEvent(act);
  const expire = useEffectEvent(async () => {
    if (action && !isExtended && (await movesStepByStep())) setExtended(true);
    else onDone();
  });
  const shownMs = action ? SHOWN_MS[isExtended ? 'extension' : 'withAction'] : SHOWN_MS.plain;

  useAnnouncement(message);
  useEffect(() => action && onUndoKey(actByKey), [action]);
  useEffect(() => {
    if (isFocused) return;
    const timer = setTimeout(expire, shownMs);
    return () => clearTimeout(timer);
  }, [isFocused, shownMs]);

  return (
    <View style={[styles.toast, !action && styles.tapThrough, { backgroundColor: inverse.surface }]}>
      <Text variant="small" style={[styles.message, { color: inverse.ink }]}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={[styles.action, { outlineColor: inverse.ink }]}
          onPress={act}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        >
          <Text variant="label" style={{ color: inverse.accent }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const serials = useRef(0);
  const [floor, setFloor] = useState(0);
  const [toast, setToast] = useState<Shown>();
  const show = useCallback<ShowToast>(
    (message, action) => setToast({ serial: ++serials.current, message, action }),
    [],
  );
  const hide = (): void => setToast((latest) => (latest === toast ? undefined : latest));

  return (
    <ToastContext value={show}>
      <FloorContext value={setFloor}>{children}</FloorContext>
      {/* Always mounted: a live region speaks only of changes. */}
      <View role="status" style={[styles.place, { bottom: Math.max(insets.bottom + LEAST_LIFT, floor + space.sm) }]}>
        {toast && <Toast key={toast.serial} {...toast} onDone={hide} />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    minHeight: TARGET,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: FLOATING_SHADOW,
  },
  tapThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 480, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { minHeight: TARGET, maxWidth: '50%', paddingHorizontal: space.lg, justifyContent: 'center' },
});
