import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { styles } from './ModalHeader.styles';

/** The header never scrolls, so its title is limited to leave room for the content. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface ModalHeaderProps {
  readonly leading: 'close' | 'back';
  readonly title?: string;
  readonly actions?: ReactNode;
}

/** Its button goes back. A form guards unsaved text with `usePreventRemove`. */
export function ModalHeader({
  leading,
  title,
  actions,
}: ModalHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'close' ? 'close' : 'arrow-left'}
        accessibilityLabel={t(`common.${leading}`)}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
