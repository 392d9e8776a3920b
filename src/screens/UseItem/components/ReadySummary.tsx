import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { EmojiTile } from '../../../components/EmojiTile';
import type { ItemState } from '../../../engine/replay';
import { getStreaks } from '../../../engine/streaks';
import { useLayout } from '../../../hooks/useLayout';
import { styles } from './ReadySummary.styles';

const MIN_SHOWN_STREAK = 2;

interface ReadySummaryProps {
  readonly itemState: ItemState;
}

export function ReadySummary({
  itemState: { item, uses },
}: ReadySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isShortLandscape } = useLayout();
  const streak = getStreaks(uses).current;
  return (
    <View style={styles.summary}>
      {!isShortLandscape && (
        <EmojiTile emoji={item.emoji} size="large" tone="success" />
      )}
      <AppText
        role="heading"
        variant="title"
        isCentered
        style={[styles.name, isShortLandscape && styles.nameBesideCloseButton]}
      >
        {item.name}
      </AppText>
      <Badge
        tone="success"
        icon="check"
        label={
          streak >= MIN_SHOWN_STREAK
            ? t('useItem.confirm.streak', { count: streak })
            : t('common.ready')
        }
      />
    </View>
  );
}
