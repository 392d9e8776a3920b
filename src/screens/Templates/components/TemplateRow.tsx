import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { EmojiTile } from '../../../components/EmojiTile';
import { Touchable } from '../../../components/Touchable';
import type { Template } from '../../../engine/templates/templates';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useLayout } from '../../../hooks/useLayout';
import { useTermsLabel } from '../../../hooks/useTermsLabel';
import { selectIsTemplateAdded } from '../../../store/selectors/itemSelectors';
import { styles } from './TemplateRow.styles';

interface TemplateRowProps {
  readonly template: Template;
  readonly currency: string;
  onAdd(template: Template): void;
}

export function TemplateRow({
  template,
  currency,
  onAdd,
}: TemplateRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const isAdded = useAppSelector(state =>
    selectIsTemplateAdded(state, template.id),
  );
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
