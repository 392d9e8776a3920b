import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { LockedBlock } from '../../../components/LockedBlock';
import {
  MonthStepper,
  type MonthStepperProps,
} from '../../../components/MonthStepper';
import type { ItemCalendar } from '../../../engine/itemCalendar';
import { styles } from './CalendarCard.styles';
import { CalendarGrid } from './CalendarGrid';

interface CalendarCardProps extends MonthStepperProps {
  /** Null if the tier locks the month. */
  readonly calendar: ItemCalendar | null;
}

export function CalendarCard({
  calendar,
  ...stepperProps
}: CalendarCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card isPadded={false} style={styles.card}>
        <MonthStepper {...stepperProps} />
        {calendar && <CalendarGrid calendar={calendar} />}
      </Card>
      {calendar === null && (
        <LockedBlock
          feature="fullHistory"
          title={t('itemDetails.calendar.title')}
          description={t('itemDetails.calendar.locked')}
        />
      )}
    </>
  );
}
