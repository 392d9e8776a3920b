import { useTranslation } from 'react-i18next';
import type { Item } from '../engine/records';
import { deleteLog } from '../store/commands/logCommands';
import { useCommand } from './useCommand';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

/** Returns a function that confirms a stored use with a haptic and a notice with Undo. */
export function useLoggedFeedback(): (item: Item, logId: string) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const runCommand = useCommand();
  const showNotice = useNotice();
  return (item, logId) => {
    haptics.playEffect('success');
    showNotice({
      message: t('useItem.logged', { name: item.name }),
      onUndo: () => runCommand(deleteLog(item.id, logId)),
    });
  };
}
