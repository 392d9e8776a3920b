import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { Item } from '../../../engine/records';
import { ITEM_ACTIONS } from './itemActions';
import { styles } from './ItemMenu.styles';

interface ItemMenuProps {
  /** Null while the menu is closed. */
  readonly item: Item | null;
  onClose(): void;
}

export function ItemMenu({ item, onClose }: ItemMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet isOpen={item !== null} title={item?.name ?? ''} onClose={onClose}>
      <View style={styles.rows}>
        {item &&
          ITEM_ACTIONS.map(({ route, icon, labelKey }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(labelKey)}
              onPress={() => {
                onClose();
                navigation.navigate(route, { itemId: item.id });
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
