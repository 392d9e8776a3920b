import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { FiguresRow } from './FiguresRow';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel label={t('settings.about.title')} />
      <ListCard>
        <FiguresRow />
        <ListRow
          icon="file-document-outline"
          title={t('legal.terms.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('legal.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          icon="information-outline"
          title={t('settings.about.version')}
          trailing={<AppText color="textSecondary">{version}</AppText>}
        />
      </ListCard>
    </>
  );
}
