import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Emoji } from '../../../components/Emoji';
import type { ItemState } from '../../../engine/replay';
import { getStreaks } from '../../../engine/streaks';
import { EMOJI_SIZE, useStyles } from './ReadySummary.styles';

const MIN_SHOWN_STREAK = 2;

interface ReadySummaryProps {
  readonly itemState: ItemState;
}

export function ReadySummary({
  itemState: { item, uses },
}: ReadySummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const streak = getStreaks(uses).current;
  return (
    <View style={styles.summary}>
      <View style={styles.emojiCircle}>
        <Emoji emoji={item.emoji} size={EMOJI_SIZE} />
      </View>
      <AppText role="heading" variant="title" isCentered style={styles.name}>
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
