import Pause from 'lucide-react-native/icons/pause';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tag from 'lucide-react-native/icons/tag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { JSX } from 'react';
import type { Member } from '../../types/api';
import { formatCount } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { Notice, TextButton } from '../common';

interface MemberNoticesProps {
  member: Member;
  onOpenListings: () => void;
}

export const MemberNotices = ({ member, onOpenListings }: MemberNoticesProps): JSX.Element => {
  const { handle, suspensionReason, selfExcludedUntil, liveListingCount } = member;
  return (
    <>
      {handle === null && (
        <Notice
          icon={UserRoundX}
          title="Account deleted"
          message="Their personal data is gone. Wallet history and orders remain."
        />
      )}
      {suspensionReason !== null && (
        <Notice
          tone="danger"
          icon={ShieldAlert}
          title="Suspended"
          message={`They were told: "${suspensionReason}"`}
        />
      )}
      {suspensionReason !== null && liveListingCount > 0 && (
        <Notice
          tone="accent"
          icon={Tag}
          title={`${formatCount(liveListingCount, 'listing')} still live`}
          message="Members can buy until you cancel."
          trailing={
            <TextButton
              label="Review"
              accessibilityLabel="Review live listings"
              color="accentText"
              onPress={onOpenListings}
            />
          }
        />
      )}
      {selfExcludedUntil !== null && (
        <Notice
          icon={Pause}
          title="Taking a break"
          message={`Until ${formatDateTime(selfExcludedUntil)}`}
        />
      )}
    </>
  );
};
