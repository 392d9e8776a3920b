import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/CardSegment';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import type { CreditEntry, CreditList } from '../../../engine/creditList';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectTodayStart } from '../../../store/selectors/monthSelectors';
import { styles } from './CreditRow.styles';

interface CreditRowProps {
  readonly entry: CreditEntry;
  readonly section: keyof CreditList;
  /** The index within the section. */
  readonly index: number;
  readonly sectionLength: number;
}

/** The first upcoming credit also carries its section's heading. */
export function CreditRow({
  entry: { item, credit },
  section,
  index,
  sectionLength,
}: CreditRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount, formatMoney, formatWeekdayDate } = useFormatter();
  const todayStart = useAppSelector(selectTodayStart);
  const isEarned = section === 'earned';
  const amount = formatMoney({
    amount: credit.amount,
    currency: item.currency,
  });
  const date = t(`savings.${section}.date`, {
    date: formatWeekdayDate(credit.earnedAt, todayStart),
  });

  return (
    <>
      {!isEarned && index === 0 && (
        <View style={styles.heading}>
          <SectionLabel
            label={t('savings.upcoming.title')}
            icon="snowflake"
            detail={formatCount(sectionLength)}
          />
        </View>
      )}
      <CardSegment isFirst={index === 0} isLast={index === sectionLength - 1}>
        <ListRow
          title={item.name}
          subtitle={date}
          aria-label={[item.name, amount, date].join(', ')}
          emoji={item.emoji}
          trailing={
            <AppText
              variant="bodyStrong"
              color={isEarned ? 'success' : 'textSecondary'}
              isTabular
            >
              {amount}
            </AppText>
          }
          onPress={() =>
            navigation.navigate('ItemDetails', { itemId: item.id })
          }
        />
      </CardSegment>
    </>
  );
}
