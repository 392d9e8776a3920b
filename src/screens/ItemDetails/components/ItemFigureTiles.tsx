import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/figures/FigureRow';
import type { Figure } from '../../../components/figures/FigureTile';
import { LockedBlock } from '../../../components/LockedBlock';
import type { ItemFigures } from '../../../engine/itemFigures';
import { useFormatter } from '../../../hooks/useFormatter';

const STREAK_NAMES = ['current', 'best'] as const;

interface ItemFigureTilesProps {
  /** Null if the tier locks figures by item. */
  readonly figures: ItemFigures | null;
}

export function ItemFigureTiles({
  figures,
}: ItemFigureTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatApproximateDuration, formatCount, formatMoney } =
    useFormatter();
  if (figures === null) {
    return (
      <LockedBlock
        feature="itemStats"
        title={t('itemDetails.figures.title')}
        description={t('itemDetails.figures.locked')}
      />
    );
  }

  const { saved, creditCount, streaks, usualWaitMs } = figures;
  const hasUsualWait = usualWaitMs !== null;

  const savedFigure: Figure = {
    label: t('itemDetails.figures.saved'),
    values: [formatMoney(saved)],
    caption: t('stats.creditCount', {
      count: creditCount,
      total: formatCount(creditCount),
    }),
    color: 'success',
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
