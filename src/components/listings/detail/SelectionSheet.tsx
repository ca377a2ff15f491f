import Dices from 'lucide-react-native/icons/dices';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import type { Listing } from '../../../types/api';
import { formatOdds } from '../../../utils/spots';
import { BottomSheet, Column, Divider, ListRow, Text, type BottomSheetProps } from '../../common';
import { CodeBlock } from '../../draws/CodeBlock';

interface SelectionSheetProps extends Pick<BottomSheetProps, 'ref'> {
  listing: Listing;
}

export const SelectionSheet = ({ ref, listing }: SelectionSheetProps): JSX.Element => (
  <BottomSheet ref={ref} title="How selection works">
    <Column gap={0}>
      <ListRow
        icon={LayoutGrid}
        title="Every spot has an equal chance"
        subtitle={`Each spot has ${formatOdds(1, listing.spotCount)}, whichever number you pick.`}
      />
      <ListRow
        icon={Dices}
        title="An independent service picks one"
        subtitle="When the last spot sells, it picks a number at random. That spot's owner gets the item."
      />
      <ListRow
        icon={ShieldCheck}
        title="Anyone can check the result"
        subtitle="The service signs a certificate, which you can verify on its own page."
      />
      <ListRow
        icon={RotateCcw}
        tone="success"
        title="Refunded if it doesn't fill"
        subtitle="If time runs out or someone uses Buy It Now, what you paid goes back to your wallet."
      />
    </Column>
    <Divider />
    {listing.ticketId !== null && <CodeBlock label="Single-use ticket" text={listing.ticketId} />}
    <Text variant="caption" color="textSecondary">
      {listing.ticketId === null
        ? 'Each live listing gets a single-use ticket from the service, so its selection cannot be rerun. None has been issued for this one.'
        : 'The service accepts this ticket once, so the selection cannot be rerun. Anyone can look it up there to see whether it was used.'}
    </Text>
  </BottomSheet>
);
