import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { TopicList } from '../../../components/TopicList';

const TOPICS = [
  { key: 'savings', icon: 'piggy-bank-outline' },
  { key: 'compliance', icon: 'check-circle-outline' },
  { key: 'cooldowns', icon: 'timer-sand' },
] as const;

export function FiguresRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const title = t('settings.about.figures.title');
  return (
    <>
      <ListRow
        icon="calculator-variant-outline"
        title={title}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={closeSheet}>
        <TopicList
          topics={TOPICS.map(({ key, icon }) => ({
            icon,
            title: t(`settings.about.figures.${key}.title`),
            body: t(`settings.about.figures.${key}.body`),
          }))}
        />
        <Button
          label={t('settings.about.figures.done')}
          variant="tonal"
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}
