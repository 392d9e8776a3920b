import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';
import { ADD_BUTTON_SIZE } from './components/AddButton.styles';

export const styles = StyleSheet.create({
  contentAboveAddButton: { paddingBottom: ADD_BUTTON_SIZE + tokens.spacing.lg },
});
