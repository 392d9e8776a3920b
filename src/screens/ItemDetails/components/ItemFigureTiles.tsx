import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/figures/FigureRow';
import type { Figure } from '../../../components/figures/FigureTile';
import type { ItemFigures } from '../../../engine/itemFigures';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSavingsFigure } from '../../../hooks/useSavingsFigure';

const STREAK_NAMES = ['current', 'best'] as const;

interface ItemFigureTilesProps {
  readonly figures: ItemFigures;
}

function ItemFigureTilesView({
  figures: { saved, creditCount, streaks, usualWaitMs },
}: ItemFigureTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatApproximateDuration, formatCount } = useFormatter();

  const hasUsualWait = usualWaitMs !== null;

  const savedFigure: Figure = {
    ...useSavingsFigure({ saved: [saved], creditCount }),
    label: t('itemDetails.figures.saved'),
  };
  const usualWaitFigure: Figure = {
    label: t('itemDetails.figures.usualWait'),
    values: [
      hasUsualWait
        ? formatApproximateDuration(usualWaitMs)
        : t('format.noValue'),
    ],
    caption: t(
      hasUsualWait
        ? 'itemDetails.figures.usualWaitCaption'
        : 'itemDetails.figures.noUsualWaitCaption',
    ),
  };
  const streakFigures = STREAK_NAMES.map(name => ({
    label: t(`itemDetails.figures.${name}Streak`),
    values: [formatCount(streaks[name])],
    caption: t('itemDetails.figures.streakCaption'),
  }));

  return (
    <>
      <FigureRow variant="title" figures={[savedFigure, usualWaitFigure]} />
      <FigureRow variant="title" figures={streakFigures} />
    </>
  );
}

export const ItemFigureTiles = memo(ItemFigureTilesView);
