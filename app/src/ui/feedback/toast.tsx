import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '../buttons';
import { Text } from '../text';
import { DARK, FLOATING_SHADOW, LIGHT, RADIUS, space, TARGET } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from '../touchable';
import { useAnnouncement } from './use-announcement';

type ShowToast = (message: string, action?: Action) => void;

const SHOWN_MS = { plain: 4000, withAction: 8000 };
/** Clears the tab bar or a screen's footer. */
const LIFT = 84;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast needs a UiProvider');
});

export const useToast = (): ShowToast => use(ToastContext);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const inverse = useColors() === DARK ? LIGHT : DARK;
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; action?: Action }>();
  const show = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {/* Always mounted: a live region speaks only of changes. */}
      <View role="status" style={[styles.place, { bottom: insets.bottom + LIFT }]}>
        {toast && (
          <View style={[styles.toast, !toast.action && styles.tapThrough, { backgroundColor: inverse.surface }]}>
            <Text variant="small" style={[styles.message, { color: inverse.ink }]}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setToast(undefined);
                  toast.action?.onPress();
                }}
              >
                <Text variant="label" style={{ color: inverse.accent }}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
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
