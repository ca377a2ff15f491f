import { useEffect, useRef, type JSX, type ReactNode } from 'react';
import { BottomSheet, Button, Column, type BottomSheetHandle } from '../common';

interface DateTimeSheetProps {
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Frames an inline date and time picker. It opens on mount and reports once it has closed. */
export const DateTimeSheet = ({
  onConfirm,
  onCancel,
  children,
}: DateTimeSheetProps): JSX.Element => {
  const sheetRef = useRef<BottomSheetHandle>(null);
  const isConfirmedRef = useRef(false);

  useEffect(() => sheetRef.current?.open(), []);

  const confirmSelection = (): void => {
    isConfirmedRef.current = true;
    sheetRef.current?.close();
  };

  return (
    <BottomSheet
      ref={sheetRef}
      title="Choose a date and time"
      onClosed={() => (isConfirmedRef.current ? onConfirm() : onCancel())}
    >
      <Column align="center">{children}</Column>
      <Button label="Done" onPress={confirmSelection} />
    </BottomSheet>
  );
};
