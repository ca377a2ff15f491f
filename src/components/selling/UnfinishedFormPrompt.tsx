import FilePen from 'lucide-react-native/icons/file-pen';
import type { JSX } from 'react';
import { ActionBar, Button, EmptyState, ScrollContent } from '../common';

interface UnfinishedFormPromptProps {
  listingTitle: string;
  onResume: () => void;
  onDiscard: () => void;
}

/** The phone keeps one form, so opening another needs the member's consent. */
export const UnfinishedFormPrompt = ({
  listingTitle,
  onResume,
  onDiscard,
}: UnfinishedFormPromptProps): JSX.Element => {
  const subject = listingTitle.trim() ? `"${listingTitle.trim()}"` : 'Another listing';
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon={FilePen}
          title="You have an unfinished listing"
          message={`${subject} has changes that are only on this phone. Finish it or save it as a draft first, or discard the changes.`}
        />
      </ScrollContent>
      <ActionBar>
        <Button label="Go to unfinished listing" onPress={onResume} />
        <Button label="Discard changes" variant="dangerOutlined" isSmall onPress={onDiscard} />
      </ActionBar>
    </>
  );
};
