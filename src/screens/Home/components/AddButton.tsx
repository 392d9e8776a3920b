import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from './AddButton.styles';

interface AddButtonProps {
  onPress(): void;
}

export function AddButton({ onPress }: AddButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('home.addItem')}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="plus" color="onAccent" />
    </Touchable>
  );
}
