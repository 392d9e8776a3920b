import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Emoji } from '../../../components/Emoji';
import { Touchable } from '../../../components/Touchable';
import type { Template } from '../../../engine/templates/templates';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { EMOJI_SIZE, useStyles } from './TemplateRow.styles';

interface TemplateRowProps {
  readonly template: Template;
  readonly currency: string;
  readonly isAdded: boolean;
  onAdd(template: Template): void;
}

export function TemplateRow({
  template,
  currency,
  isAdded,
  onAdd,
}: TemplateRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { formatMoney, formatFrequency } = useFormatter();
  const name = t(`templates.names.${template.id}`);
  const status = isAdded ? 'added' : 'add';

  return (
    <View style={[styles.row, isLargeText && styles.stackedRow]}>
      <View style={styles.emojiTile}>
        <Emoji emoji={template.emoji} size={EMOJI_SIZE} />
      </View>
      <View style={isLargeText ? styles.stackedText : styles.inlineText}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="small" color="textSecondary" isTabular>
          {t('templates.terms', {
            cost: formatMoney({ amount: template.suggestedCost, currency }),
            frequency: formatFrequency(template.cooldownSeconds),
          })}
        </AppText>
      </View>
      {/* One element serves both states, so that a screen reader keeps its focus. */}
      <Touchable
        aria-label={t(`templates.${status}Label`, { name })}
        disabled={isAdded}
        onPress={() => onAdd(template)}
        style={styles.button}
      >
        <Badge
          label={t(`templates.${status}`)}
          icon={isAdded ? 'check' : 'plus'}
          tone={isAdded ? 'success' : 'accent'}
        />
      </Touchable>
    </View>
  );
}
