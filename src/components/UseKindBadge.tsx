import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UseKind } from '../engine/records';
import type { Tone } from '../theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';

export const USE_KIND_MARKS: Readonly<
  Record<UseKind, { icon: IconName; tone: Tone }>
> = {
  kept: { icon: 'check', tone: 'success' },
  broken: { icon: 'flash', tone: 'warning' },
};

interface UseKindBadgeProps {
  readonly kind: UseKind;
  /** Defaults to "Kept" or "Broken". */
  readonly label?: string;
}

export function UseKindBadge({ kind, label }: UseKindBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      {...USE_KIND_MARKS[kind]}
      label={label ?? t(`common.${kind}`)}
      isSmall
    />
  );
}
