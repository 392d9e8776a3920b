import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { BannerButton } from '../../../components/BannerButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { useReminderSettings } from './useReminderSettings';

const TOGGLES = [
  { setting: 'notifyHalf', kind: 'half', icon: 'circle-half-full' },
  { setting: 'notifyEnd', kind: 'end', icon: 'bell-ring-outline' },
] as const;

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const reminders = useReminderSettings();
  const { settings, isDenied, exactAlarmPermission } = reminders;

  return (
    <>
      <SectionLabel label={t('settings.reminders.title')} />
      {isDenied && (
        <Banner
          icon="bell-off-outline"
          message={t('settings.reminders.denied')}
        >
          <BannerButton
            label={t('settings.reminders.openSettings')}
            onPress={reminders.openNotificationSettings}
          />
        </Banner>
      )}
      <ListCard>
        {TOGGLES.map(({ setting, kind, icon }) => (
          <SwitchRow
            key={setting}
            icon={icon}
            title={t(`settings.reminders.${kind}`)}
            subtitle={t(`settings.reminders.${kind}Detail`)}
            isOn={settings[setting] && !isDenied}
            isDisabled={isDenied}
            onChange={isOn => reminders.changeSettings({ [setting]: isOn })}
          />
        ))}
        {exactAlarmPermission !== 'notApplicable' && !isDenied && (
          <ListRow
            icon="alarm"
            title={t('settings.reminders.exactAlarms.title')}
            subtitle={t(
              `settings.reminders.exactAlarms.${exactAlarmPermission}`,
            )}
            trailing={
              exactAlarmPermission === 'denied' && (
                <Badge
                  label={t('settings.reminders.exactAlarms.allow')}
                  tone="accent"
                />
              )
            }
            hasChevron={exactAlarmPermission === 'granted'}
            onPress={reminders.openExactAlarmSettings}
          />
        )}
      </ListCard>
    </>
  );
}
