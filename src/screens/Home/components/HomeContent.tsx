import { memo, type ReactElement } from 'react';
import type { Item } from '../../../engine/records';
import type { Home } from '../useHome';
import { CorruptionNotice } from './CorruptionNotice';
import { EmptyHome } from './EmptyHome';
import { HeldUsePrompt } from './HeldUsePrompt';
import { ItemSections } from './ItemSections';
import { SavingsCard } from './SavingsCard';

interface HomeContentProps {
  readonly home: Home;
  onOpenMenu(item: Item): void;
}

function HomeContentView({ home, onOpenMenu }: HomeContentProps): ReactElement {
  const corruptionNotice = home.hasCorruptionNotice && <CorruptionNotice />;
  if (!home.hasItems) {
    return (
      <>
        {corruptionNotice}
        <EmptyHome />
      </>
    );
  }
  return (
    <ItemSections
      sections={home.sections}
      header={
        <>
          {corruptionNotice}
          {home.heldUse && <HeldUsePrompt heldUse={home.heldUse} />}
          <SavingsCard {...home.figures} />
        </>
      }
      onOpenMenu={onOpenMenu}
    />
  );
}

export const HomeContent = memo(HomeContentView);
