import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../queries';
import { Button, useSheets, type ButtonProps } from '../ui';
import type { NoteSheetCallbacks } from './NoteSheet';
import { useRequestCap } from './useRequestCap';

interface NewRequestButtonProps extends Omit<ButtonProps, 'onPress'> {
  renderSheet: (callbacks: NoteSheetCallbacks) => ReactElement;
}

/** Opens the sheet for a request's note, or Upgrade if the member has reached a free cap. */
export function NewRequestButton({
  renderSheet,
  ...buttonProps
}: NewRequestButtonProps) {
  const isOnline = useIsOnline();
  const { showSheet } = useSheets();
  const { checkAllowance, showCap } = useRequestCap();
  const [isChecking, setIsChecking] = useState(false);

  async function startRequest() {
    setIsChecking(true);
    const isAllowed = await checkAllowance();
    setIsChecking(false);
    if (isAllowed) {
      await showSheet(close =>
        renderSheet({ onClose: close, onCapReached: showCap }),
      );
    }
  }

  return (
    <Button
      {...buttonProps}
      isDisabled={!isOnline}
      isLoading={isChecking}
      onPress={startRequest}
    />
  );
}
