import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
