import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Emoji } from '../../../components/Emoji';
import { EmptyState } from '../../../components/EmptyState';
import { Gauge } from '../../../components/Gauge';
import { styles } from './EmptyHome.styles';

const illustration = (
  <View style={styles.illustration}>
    <View style={styles.lowGauge}>
      <Gauge fraction={0.3} size={52}>
        <Emoji emoji="☕" size={22} />
      </Gauge>
    </View>
    <Gauge fraction={0.68} size={148}>
      <Emoji emoji="🍜" size={56} />
    </Gauge>
    <View style={styles.highGauge}>
      <Gauge fraction={1} size={56} color="success">
        <Emoji emoji="👟" size={24} />
      </Gauge>
    </View>
  </View>
);

export function EmptyHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={illustration}
      title={t('home.empty.title')}
      message={t('home.empty.message')}
    >
      <Button
        label={t('home.addItem')}
        onPress={() => navigation.navigate('ItemForm', {})}
      />
      <Button
        label={t('common.tabs.Templates')}
        variant="tonal"
        onPress={() => navigation.navigate('Tabs', { screen: 'Templates' })}
      />
    </EmptyState>
  );
}
