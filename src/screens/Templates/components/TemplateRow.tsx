import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { EmojiTile } from '../../../components/EmojiTile';
import { Touchable } from '../../../components/Touchable';
import type { Template } from '../../../engine/templates/templates';
import { useLayout } from '../../../hooks/useLayout';
import { useTermsLabel } from '../../../hooks/useTermsLabel';
import { styles } from './TemplateRow.styles';

interface TemplateRowProps {
  readonly template: Template;
  readonly currency: string;
  readonly isAdded: boolean;
  onAdd(template: Template): void;
}

function TemplateRowView({
  template,
  currency,
  isAdded,
  onAdd,
}: TemplateRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const terms = useTermsLabel(
    { amount: template.suggestedCost, currency },
    template.cooldownSeconds,
  );
  const name = t(`templates.names.${template.id}`);
  const status = isAdded ? 'added' : 'add';

  return (
    <View style={[styles.row, isLargeText && styles.stackedRow]}>
      <EmojiTile emoji={template.emoji} size="small" />
      <View style={isLargeText ? styles.stackedText : styles.inlineText}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="small" color="textSecondary" isTabular>
          {terms}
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

export const TemplateRow = memo(TemplateRowView);
