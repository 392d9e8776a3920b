import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTextFit, type Cells } from '../../hooks/useTextFit';
import type { TextVariant } from '../../theme';
import { Card } from '../Card';
import { styles, TILE_GAP } from './FigureRow.styles';
import { FigureTile, type Figure } from './FigureTile';
import { TILE_INSET } from './FigureTile.styles';

/** Largest first. */
const VALUE_VARIANTS = ['display', 'headline', 'title', 'subtitle'] as const;
const SMALLEST_VARIANT: TextVariant = 'bodyStrong';

interface FigureRowProps {
  readonly figures: readonly Figure[];
  /** The size of the values, unless they need a smaller one to fit. */
  readonly variant: (typeof VALUE_VARIANTS)[number];
}

function getTileCells(count: number): Cells {
  return { count, inset: TILE_INSET * count + TILE_GAP * (count - 1) };
}

/** Tiles side by side. Long values shrink and then stack, so that no amount wraps. */
export function FigureRow({ figures, variant }: FigureRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const canFitText = useTextFit();
  const values = figures.flatMap(figure => figure.values);
  const labels = figures.map(figure => figure.label);
  const inlineCells = getTileCells(figures.length);
  const isInline =
    !isLargeText &&
    canFitText(labels, 'overline', inlineCells) &&
    canFitText(values, 'subtitle', inlineCells);
  const cells = isInline ? inlineCells : getTileCells(1);
  const fittingVariant = VALUE_VARIANTS.slice(
    VALUE_VARIANTS.indexOf(variant),
  ).find(candidate => canFitText(values, candidate, cells));

  return (
    <View style={[styles.tiles, isInline && styles.inlineTiles]}>
      {figures.map(figure => (
        <Card
          key={figure.label}
          isPadded={false}
          style={isInline && styles.inlineTile}
        >
          <FigureTile
            {...figure}
            variant={fittingVariant ?? SMALLEST_VARIANT}
          />
        </Card>
      ))}
    </View>
  );
}
