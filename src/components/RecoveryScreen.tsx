import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Shown for a render error or unreadable storage. It depends on neither the store nor navigation. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <EmptyState
      icon="filmstrip-off"
      title="Something went wrong"
      message="Your saved films and picks are safe on this phone."
    >
      <Button variant="pill" icon="refresh" label="Retry" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
