import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';
import { ADD_BUTTON_SIZE } from './AddButton.styles';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  aboveAddButton: { paddingBottom: ADD_BUTTON_SIZE + spacing.md },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { paddingBottom: spacing.sm },
});
