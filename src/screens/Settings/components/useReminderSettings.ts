import { useTranslation } from 'react-i18next';
import type { Settings } from '../../../database/rootSchema';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useCommand } from '../../../hooks/useCommand';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import type { ExactAlarmPermission } from '../../../services/Reminders';
import { updateSettings } from '../../../store/commands/settingsCommands';
import { selectSettings } from '../../../store/selectors/dataSelectors';

interface ReminderSettings {
  readonly settings: Settings;
  readonly isDenied: boolean;
  readonly exactAlarmPermission: ExactAlarmPermission;
  changeSettings(changes: Partial<Settings>): void;
  openNotificationSettings(): void;
  openExactAlarmSettings(): void;
}

export function useReminderSettings(): ReminderSettings {
  const { t } = useTranslation();
  const services = useServices();
  const runCommand = useCommand();
  const showNotice = useNotice();
  const settings = useAppSelector(selectSettings);
  const isDenied = useAppSelector(
    state => state.environment.notificationPermission === 'denied',
  );
  const exactAlarmPermission = useAppSelector(
    state => state.environment.exactAlarmPermission,
  );

  function reportOpenFailure(error: unknown): void {
    services.logError('Opening system settings failed', error);
    showNotice({ message: t('settings.reminders.openFailed') });
  }

  return {
    settings,
    isDenied,
    exactAlarmPermission,
    changeSettings: changes => runCommand(updateSettings(changes)),
    openNotificationSettings: () =>
      services.reminders.openNotificationSettings().catch(reportOpenFailure),
    openExactAlarmSettings: () =>
      services.reminders.openExactAlarmSettings().catch(reportOpenFailure),
  };
}
