import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type JSX } from 'react';
import { ConfirmDialog, Notice, TextButton } from '../common';

export const ResumedFormNotice = ({ onStartOver }: { onStartOver: () => void }): JSX.Element => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        icon={RotateCcw}
        message="We kept your progress."
        trailing={<TextButton label="Start over" onPress={() => setIsConfirming(true)} />}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={RotateCcw}
        title="Start over?"
        message="The photos and details that you haven't saved as a draft will be discarded."
        confirmLabel="Discard and start over"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onStartOver}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
