import { useNavigation } from '@react-navigation/native';
import type { ItemInput } from '../engine/records';
import { addItem } from '../store/commands/itemCommands';
import { useCommand } from './useCommand';
import { useServices } from './useServices';

type TryAddItem = (input: ItemInput, templateId?: string) => boolean;

/** Returns `tryAddItem`, which reports whether the item was stored. At the item limit it opens the Paywall. */
export function useAddItem(): TryAddItem {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { haptics } = useServices();

  return (input: ItemInput, templateId?: string): boolean => {
    const result = runCommand(addItem(input, templateId));
    if (!result.ok) {
      return false;
    }
    if (result.value.status === 'limitReached') {
      navigation.navigate('Paywall', { feature: 'unlimitedItems' });
      return false;
    }
    haptics.playEffect('success');
    return true;
  };
}
