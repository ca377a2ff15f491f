import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';
import { Notice } from '../common';

/** Renders nothing without a `reason`. */
export const SuspensionNotice = ({ reason }: { reason: string | null }): JSX.Element | null =>
  reason === null ? null : (
    <Notice
      tone="danger"
      icon={ShieldAlert}
      title="Your account is suspended"
      message={`Reason: ${reason}\nYou can't list, buy, add funds or withdraw. To appeal, contact support from Help.`}
    />
  );
