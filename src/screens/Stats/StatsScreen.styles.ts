import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

export const styles = StyleSheet.create({
  // Aligns the chevron, not its touch target, with the edge of the cards.
  stepper: { marginEnd: -tokens.spacing.smd },
});
